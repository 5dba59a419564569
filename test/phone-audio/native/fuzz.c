// fuzz FOLDER SEED RUNS: damaged packs, banks and commands must leave the sound finite and limited.
#include <unistd.h>

#include "fixture.h"
#include "sampler_mixer.h"

enum { MAX_BLOCK_FRAMES = 700, MAX_ROWS = 600, MAX_DECODED_FRAMES = 3000 };

static SamplerMixer *mixer;
static double rendered_frames;
static long opened, refused, sounding_blocks;

static void damage(void *bytes, size_t size_bytes) {
  static const uint8_t EDGES[] = {0, 1, 0x7f, 0x80, 0xff};
  for (uint32_t left = below(4); left > 0 && size_bytes > 0; left--) {
    uint8_t value = below(2) ? EDGES[below(sizeof EDGES)] : (uint8_t)below(256);
    ((uint8_t *)bytes)[below((uint32_t)size_bytes)] = value;
  }
}

static void decode_damaged_pack(void) {
  Pack pack = pack_of(1 + below(below(2) ? 40 : 2000));
  damage(&pack, sizeof pack);
  write_file("pack", &pack, below(8) ? sizeof pack : below(sizeof pack));
  sampler_begin_decoding("pack", "bank");
  for (int sample = -1; sample <= PACK_SAMPLES; sample++) {
    uint32_t frames = below(MAX_DECODED_FRAMES);
    int16_t *decoded = malloc(frames * 4);
    for (uint32_t at = 0; at < frames * 2; at++) decoded[at] = (int16_t)below(65536);
    sampler_extract_mp3("pack", sample, "mp3");
    sampler_store_sample("bank", sample, decoded, (int32_t)frames);
    free(decoded);
  }
  sampler_finish_decoding("bank");
}

static void damage_bank(void) {
  static uint8_t bytes[40000];
  FILE *file = fopen("bank", "rb");
  if (!file) return;
  size_t size_bytes = fread(bytes, 1, sizeof bytes, file);
  fclose(file);
  damage(bytes, sizeof(Pack));
  write_file("bank", bytes, below(4) ? size_bytes : below(sizeof bytes));
}

static double usually(double value) {
  static const double ODD[] = {NAN,  INFINITY, -INFINITY, -1,     0,      0.5,    1e-300, 0x1p-16,
                               2048, 0x1p16,   1e6,       0x1p31, 0x1p53, 0x1p63, 1e300};
  return below(20) ? value : ODD[below(sizeof ODD / sizeof *ODD)];
}

static void enqueue_odd_rows(void) {
  static Row rows[MAX_ROWS];
  uint32_t count = below(below(10) ? 20 : MAX_ROWS);
  double frame = rendered_frames - 50;
  for (uint32_t at = 0; at < count; at++) {
    frame += below(2 + 200 / count);
    double rate = usually(0.9 + below(200) / 1000.0);
    Row start = {START, 0, 0, {usually(below(PACK_SAMPLES + 1)), rate, usually(below(5) / 2.0)}};
    Row damp = {DAMP, 0, 0, {usually(below(500)), usually(frame + below(900)), 0}};
    rows[at] = below(4) ? start : damp;
    rows[at].kind = below(30) ? usually(rows[at].kind) : below(8);
    rows[at].at_frame = count > 20 ? frame : usually(frame);
    rows[at].voice = usually(below(30));
  }
  damage(rows, count * sizeof(Row));
  int32_t size_bytes = (int32_t)(count * sizeof(Row)) - (below(8) ? 0 : (int32_t)below(60));
  sampler_enqueue(mixer, (const uint8_t *)rows, size_bytes);
}

// No sanitizer sees a read that strays within a mapped file.
static void check_voices_stay_in_their_samples(void) {
  for (int index = 0; index < mixer->voices.count; index++) {
    const SamplerVoice *voice = &mixer->voices.sounding[index];
    const SamplerRow *row = voice->bank->table.rows;
    while (voice->bank->mapped + row->bank_offset < voice->frames) row++;
    uint64_t steps_left = (uint64_t)(voice->end_frame - (int64_t)rendered_frames - 1);
    CHECK((voice->position + steps_left * voice->step) >> 32 < row->frame_count);
  }
}

static float render(int32_t frames) {
  float *sound = malloc((size_t)frames * 8);
  sampler_render(mixer, sound, sound + 1, 2, frames, (int32_t)below(UINT32_MAX));
  rendered_frames += frames;
  float peak = 0;
  for (int32_t at = 0; at < frames * 2; at++) {
    CHECK(fabsf(sound[at]) <= 0.7001f);
    peak = fmaxf(peak, fabsf(sound[at]));
  }
  free(sound);
  check_voices_stay_in_their_samples();
  return peak;
}

static void play_at_random(void) {
  double now_frame = sampler_now_frame(mixer);
  uint32_t choice = below(20);
  if (choice < 8) enqueue_odd_rows();
  if (choice == 8) sampler_cancel(mixer, usually(rendered_frames + below(300)));
  if (choice == 9) sampler_silence(mixer);
  if (choice == 10) sampler_load_sample(mixer, (int32_t)below(PACK_SAMPLES + 2) - 1);
  if (choice == 11 && below(4) == 0) sampler_close_sound(mixer);
  if (choice > 11 && render(1 + (int32_t)below(MAX_BLOCK_FRAMES)) > 0) sounding_blocks++;
  CHECK(sampler_now_frame(mixer) >= now_frame && sampler_lead_frames(mixer) > 0);
}

int main(int count, char **arguments) {
  CHECK(count == 4 && chdir(arguments[1]) == 0);
  random_state = strtoull(arguments[2], NULL, 10);
  mixer = sampler_create();
  for (long runs = atol(arguments[3]); runs > 0; runs--) {
    decode_damaged_pack();
    if (below(3) == 0) damage_bank();
    if (open_sound(mixer, "bank") > 0) {
      opened++;
    } else {
      refused++;
    }
    for (int step = 0; step < 20; step++) play_at_random();
  }
  sampler_reset(mixer);
  CHECK(render(MAX_BLOCK_FRAMES) == 0);
  sampler_close_sound(mixer);
  CHECK(mixer->banks == NULL);
  sampler_destroy(mixer);
  printf("{\"opened\":%ld,\"refused\":%ld,\"soundingBlocks\":%ld}\n", opened, refused,
         sounding_blocks);
}
