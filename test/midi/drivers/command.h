// A command is one line: a name, a number, and two lists of packets in hex, with "-" for none.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

struct list {
  uint8_t *bytes;
  size_t length;
};

struct command {
  char *line;
  const char *name;
  double number;
  struct list first;
  struct list second;
};

// Exactly as long as its bytes, so that the address sanitizer sees any read past them.
static struct list read_list(const char *hex) {
  struct list list = {malloc(strlen(hex) / 2), strlen(hex) / 2};
  for (size_t index = 0; index < list.length; index++) {
    char digits[] = {hex[2 * index], hex[2 * index + 1], 0};
    list.bytes[index] = (uint8_t)strtol(digits, NULL, 16);
  }
  return list;
}

// Replaces `command`, which starts as zeros. False at the end of the input.
static bool read_command(struct command *command, FILE *input) {
  free(command->line);
  free(command->first.bytes);
  free(command->second.bytes);
  size_t capacity = 0;
  command->line = NULL;
  if (getline(&command->line, &capacity, input) < 0) {
    free(command->line);
    return false;
  }
  command->name = strtok(command->line, " ");
  command->number = strtod(strtok(NULL, " "), NULL);
  command->first = read_list(strtok(NULL, " "));
  command->second = read_list(strtok(NULL, "\n"));
  return true;
}

static bool is(const struct command *command, const char *name) {
  return strcmp(command->name, name) == 0;
}

static void print_hex(FILE *output, const uint8_t *bytes, size_t length) {
  for (size_t index = 0; index < length; index++) fprintf(output, "%02x", bytes[index]);
}
