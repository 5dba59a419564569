// What the C test programs share: a seeded generator, and small packs, banks and batches.
#pragma once

#include <math.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#include "sampler.h"

#define CHECK(holds) \
  ((holds) ? (void)0 : (fprintf(stderr, "%s:%d: %s\n", __FILE__, __LINE__, #holds), exit(1)))

enum { START, DAMP, FAILSAFE };
enum { LIMITER_DELAY_FRAMES = 256, STEADY_VALUE = 16384 };

typedef struct {
  double kind, at_frame, voice, rest[3];
} Row;

typedef struct {
  uint32_t offset, size_bytes, frame_count, fade_frames;
  uint16_t mark_level, mark_frame;
  uint8_t unread[12];
} PackRow;

enum { PACK_SAMPLES = 4, MP3_BYTES = 16 };

typedef struct {
  char magic[4];
  uint32_t format, count;
  PackRow rows[PACK_SAMPLES];
  uint8_t mp3s[PACK_SAMPLES][MP3_BYTES];
} Pack;

static _Thread_local uint64_t random_state = 1;

static inline uint32_t below(uint32_t limit) {
  random_state = random_state * 6364136223846793005u + 1442695040888963407u;
  return (uint32_t)(random_state >> 32) % limit;
}

static inline void write_file(const char *path, const void *bytes, size_t size_bytes) {
  // A new file each time, as the old one may still be mapped.
  remove(path);
  FILE *file = fopen(path, "wb");
  CHECK(file && fwrite(bytes, 1, size_bytes, file) == size_bytes && fclose(file) == 0);
}

static inline Pack pack_of(uint32_t frame_count) {
  Pack pack = {.magic = {'M', 'P', 'P', 'K'}, .format = 1, .count = PACK_SAMPLES};
  for (uint32_t sample = 0; sample < PACK_SAMPLES; sample++) {
    uint32_t offset = (uint32_t)(pack.mp3s[sample] - (uint8_t *)&pack);
    pack.rows[sample] = (PackRow){offset, MP3_BYTES, frame_count, 1, 1, 0, {0}};
  }
  return pack;
}

// Between its fades, each sample stays at half of full scale.
static inline void make_steady_bank(const char *bank_path, uint32_t frame_count) {
  Pack pack = pack_of(frame_count);
  write_file("steady.pack", &pack, sizeof pack);
  int16_t *decoded = malloc(frame_count * 4);
  for (uint32_t at = 0; at < frame_count * 2; at++) decoded[at] = STEADY_VALUE;
  CHECK(sampler_begin_decoding("steady.pack", bank_path) == PACK_SAMPLES);
  for (int sample = 0; sample < PACK_SAMPLES; sample++) {
    CHECK(sampler_store_sample(bank_path, sample, decoded, (int32_t)frame_count) == 0);
  }
  CHECK(sampler_finish_decoding(bank_path) == 0);
  free(decoded);
}

static inline int32_t open_sound(SamplerMixer *mixer, const char *bank_path) {
  uint8_t table[SAMPLER_MAX_TABLE_BYTES];
  return sampler_open_sound(mixer, bank_path, table);
}

static inline int32_t enqueue(SamplerMixer *mixer, const Row *rows, size_t count) {
  return sampler_enqueue(mixer, (const uint8_t *)rows, (int32_t)(count * sizeof *rows));
}
