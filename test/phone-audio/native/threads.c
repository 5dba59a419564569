// threads FOLDER: feeds, cancels and changes sound while a real audio thread renders. However the
// threads interleave, just those voices must be heard that were due before the frame a cancel gave.
#include <pthread.h>
#include <stdatomic.h>
#include <stdbool.h>
#include <unistd.h>

#include "fixture.h"

enum { BATCHES = 1500, BATCH_ROWS = 50, BLOCK_FRAMES = 32, SAMPLE_FRAMES = 48 };

// Low enough that the limiter stays out of it.
static const double GAIN = 0x1p-10;
// The fade in takes 16.5 frames' worth from a steady sample, and the fade out one.
static const double VOICE_SUM = (SAMPLE_FRAMES - 17.5) * 0.5 * 0x1p-10;

static SamplerMixer *mixer;
static atomic_bool finished;
static atomic_long rendered_frames;
static double heard_sum;

static void *render(void *unused) {
  while (!atomic_load(&finished)) {
    float left[BLOCK_FRAMES], right[BLOCK_FRAMES];
    sampler_render(mixer, left, right, 1, BLOCK_FRAMES, 0);
    for (int at = 0; at < BLOCK_FRAMES; at++) heard_sum += left[at];
    // Relaxed, so that the test itself puts the threads in no order.
    atomic_fetch_add_explicit(&rendered_frames, BLOCK_FRAMES, memory_order_relaxed);
    if (below(4) == 0) usleep(1);
  }
  return unused;
}

static void *change_sound(void *unused) {
  while (!atomic_load(&finished)) {
    CHECK(open_sound(mixer, "bank") > 0 && sampler_load_sample(mixer, 0) == 0);
    usleep(500);
  }
  return unused;
}

static void wait_for(double frame) {
  while (atomic_load_explicit(&rendered_frames, memory_order_relaxed) < frame) usleep(1);
}

static long feed_and_cancel(void) {
  double first_frame = sampler_now_frame(mixer) + LIMITER_DELAY_FRAMES;
  Row rows[BATCH_ROWS];
  for (int at = 0; at < BATCH_ROWS; at++) {
    rows[at] = (Row){START, first_frame + at * 40, at, {below(PACK_SAMPLES), 1, GAIN}};
  }
  CHECK(enqueue(mixer, rows, BATCH_ROWS) == BATCH_ROWS);
  wait_for(first_frame + below(400));
  double cut_frame = sampler_cancel(mixer, below(2) ? 0 : first_frame + below(2000));
  long kept = 0;
  for (int at = 0; at < BATCH_ROWS; at++) kept += rows[at].at_frame < cut_frame;
  wait_for(cut_frame);
  return kept;
}

int main(int count, char **arguments) {
  CHECK(count == 2 && chdir(arguments[1]) == 0);
  make_steady_bank("bank", SAMPLE_FRAMES);
  mixer = sampler_create();
  CHECK(open_sound(mixer, "bank") > 0);
  pthread_t audio, disk;
  CHECK(pthread_create(&audio, NULL, render, NULL) == 0);
  CHECK(pthread_create(&disk, NULL, change_sound, NULL) == 0);

  long kept = 0;
  for (int batch = 0; batch < BATCHES; batch++) kept += feed_and_cancel();
  wait_for(sampler_cancel(mixer, 0) + SAMPLE_FRAMES + LIMITER_DELAY_FRAMES);
  atomic_store(&finished, true);
  pthread_join(audio, NULL);
  pthread_join(disk, NULL);
  sampler_destroy(mixer);
  printf("{\"fed\":%d,\"kept\":%ld,\"heard\":%.3f}\n", BATCHES * BATCH_ROWS, kept,
         heard_sum / VOICE_SUM);
}
