// limits FOLDER: what the mixer does when it runs out of voices or of queue, and how it keeps time.
#include <unistd.h>

#include "fixture.h"
#include "sampler_mixer.h"

enum { BLOCK_FRAMES = 512, SAMPLE_FRAMES = 40000 };

static SamplerMixer *open_mixer(void) {
  SamplerMixer *mixer = sampler_create();
  CHECK(open_sound(mixer, "bank") > 0);
  return mixer;
}

// The sum of the gains and envelopes of all voices, at the end of these blocks.
static double level_after(SamplerMixer *mixer, int blocks) {
  float left[BLOCK_FRAMES], right[BLOCK_FRAMES];
  while (blocks-- > 0) sampler_render(mixer, left, right, 1, BLOCK_FRAMES, 0);
  return left[BLOCK_FRAMES - 1] * 2;
}

static void one_voice_too_many_replaces_the_one_nearest_its_end(SamplerMixer *mixer) {
  for (int voice = 0; voice < SAMPLER_VOICES; voice++) {
    enqueue(mixer, &(Row){START, 0, voice, {0, 1, voice == 7 ? 0.25 : 0x1p-10}}, 1);
  }
  enqueue(mixer, &(Row){DAMP, 0, 7, {0, 9000, 0}}, 1);
  double others = (SAMPLER_VOICES - 1) * 0x1p-10;
  CHECK(level_after(mixer, 1) == others + 0.25);
  enqueue(mixer, &(Row){START, 0, 999, {0, 1, 0.125}}, 1);
  CHECK(level_after(mixer, 1) == others + 0.125);
}

static void a_full_queue_still_falls_silent_and_plays_again(SamplerMixer *mixer) {
  enqueue(mixer, &(Row){START, 0, 0, {0, 1, 1}}, 1);
  CHECK(level_after(mixer, 1) == 1);
  long taken = 0;
  while (enqueue(mixer, &(Row){START, 5000, 1, {0, 1, 1}}, 1) == 1) taken++;
  CHECK(taken > 130000);
  sampler_silence(mixer);
  CHECK(level_after(mixer, 25) == 0);
  enqueue(mixer, &(Row){START, 0, 2, {0, 1, 0.5}}, 1);
  CHECK(level_after(mixer, 1) == 0.5);
}

static void frames_count_on_past_32_bits(SamplerMixer *mixer) {
  for (int skip = 0; skip < 4; skip++) sampler_ring_claim(&mixer->ring, (1 << 30) - 100);
  enqueue(mixer, &(Row){START, 0x1p32 + 200, 0, {0, 1, 1}}, 1);
  CHECK(level_after(mixer, 1) == 0);
  CHECK(level_after(mixer, 1) == 1);
}

static void the_clock_runs_between_blocks_behind_a_slow_output(SamplerMixer *mixer) {
  enum { BLOCKS = 200, DELAY_FRAMES = 2 * SAMPLER_RATE };
  level_after(mixer, BLOCKS);
  float sound[BLOCK_FRAMES * 2];
  int64_t before = sampler_system_frame();
  sampler_render(mixer, sound, sound + 1, 2, BLOCK_FRAMES, DELAY_FRAMES);
  usleep(10000);
  double lead_frames = sampler_lead_frames(mixer);
  double now_frame = sampler_now_frame(mixer);
  double advanced = now_frame - (BLOCKS * BLOCK_FRAMES - DELAY_FRAMES - LIMITER_DELAY_FRAMES);
  CHECK(advanced >= SAMPLER_RATE / 100 - 1 && advanced <= sampler_system_frame() - before);
  CHECK(now_frame + lead_frames > (BLOCKS + 1) * BLOCK_FRAMES);
}

static void a_voice_plays_on_from_a_bank_that_is_closed_and_removed(SamplerMixer *mixer) {
  enqueue(mixer, &(Row){START, 0, 0, {0, 1, 1}}, 1);
  sampler_close_sound(mixer);
  CHECK(remove("bank") == 0);
  CHECK(level_after(mixer, 20) == 1);
}

int main(int count, char **arguments) {
  CHECK(count == 2 && chdir(arguments[1]) == 0);
  make_steady_bank("bank", SAMPLE_FRAMES);
  void (*const checks[])(SamplerMixer *) = {
      one_voice_too_many_replaces_the_one_nearest_its_end,
      a_full_queue_still_falls_silent_and_plays_again,
      frames_count_on_past_32_bits,
      the_clock_runs_between_blocks_behind_a_slow_output,
      a_voice_plays_on_from_a_bank_that_is_closed_and_removed,
  };
  size_t passed = 0;
  for (; passed < sizeof checks / sizeof *checks; passed++) {
    SamplerMixer *mixer = open_mixer();
    checks[passed](mixer);
    sampler_destroy(mixer);
  }
  printf("{\"passed\":%zu}\n", passed);
}
