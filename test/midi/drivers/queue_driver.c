// Serves the real queue, on its real thread, over the two named pipes that it is given.
// QueueDriver.kt takes the same commands.
#include <netinet/in.h>
#include <pthread.h>
#include <stdatomic.h>
#include <time.h>
#include <unistd.h>

#include "command.h"
#include "timed_queue.h"
#include "udp_pair.h"

enum { ACCEPTING, REFUSING, BLOCKING };

static atomic_int link_mode;
static pthread_mutex_t log_lock = PTHREAD_MUTEX_INITIALIZER;
static FILE *log_stream;
static char *log_text;
static size_t log_length;
static struct timed_queue *queue;
static struct udp_pair *udp;

static double host_ms(void) {
  struct timespec now;
#ifdef __APPLE__
  clock_gettime(CLOCK_UPTIME_RAW, &now);
#else
  clock_gettime(CLOCK_MONOTONIC, &now);
#endif
  return now.tv_sec * 1e3 + now.tv_nsec / 1e6;
}

static bool record(void *context, const uint8_t *bytes, size_t length, int64_t host_ns) {
  (void)context;
  while (link_mode == BLOCKING) usleep(1000);
  if (link_mode == REFUSING) return false;
  pthread_mutex_lock(&log_lock);
  fprintf(log_stream, " %f,%f,", host_ms(), host_ns / 1e6);
  print_hex(log_stream, bytes, length);
  pthread_mutex_unlock(&log_lock);
  return true;
}

static bool send_data(void *context, const uint8_t *bytes, size_t length, int64_t host_ns) {
  (void)host_ns;
  return udp_pair_send(context, 1, bytes, length);
}

// In the words that Kotlin prints the event in.
static void record_datagram(void *context, size_t index, const uint8_t *bytes, size_t length) {
  (void)context;
  pthread_mutex_lock(&log_lock);
  fprintf(log_stream, "midiDatagram{link=2, socket=%zu, bytes=[", index);
  for (size_t at = 0; at < length; at++) fprintf(log_stream, at ? ", %d" : "%d", bytes[at]);
  fprintf(log_stream, "]};");
  pthread_mutex_unlock(&log_lock);
}

static void disconnect(void) {
  timed_queue_close(queue);
  if (udp) udp_pair_close(udp);
}

static void open_udp(in_port_t control_port) {
  struct sockaddr_in control = {
      .sin_family = AF_INET, .sin_port = htons(control_port), .sin_addr = {htonl(INADDR_LOOPBACK)}};
  disconnect();
  udp = udp_pair_open((const uint8_t *)&control, sizeof control, NULL, record_datagram);
  queue = timed_queue_open(true, udp, send_data, NULL);
}

static double apply(const struct command *command) {
  struct list first = command->first;
  struct list second = command->second;
  if (is(command, "open")) {
    queue = timed_queue_open(command->number, NULL, record, NULL);
    double now_ms = timed_queue_now_ms(queue);
    return host_ms() - now_ms;
  }
  if (is(command, "enqueue")) {
    return timed_queue_enqueue(queue, first.bytes, first.length, second.bytes, second.length);
  }
  if (is(command, "nowMs")) return timed_queue_now_ms(queue);
  if (is(command, "cancel")) return timed_queue_cancel(queue);
  if (is(command, "release")) return timed_queue_release(queue, first.bytes, first.length);
  if (is(command, "stuckForMs")) return timed_queue_stuck_for_ms(queue);
  if (is(command, "sendDatagram")) {
    return udp_pair_send(udp, (size_t)command->number, first.bytes, first.length);
  }
  if (is(command, "isRefusedAddress")) {
    return !udp_pair_open(first.bytes, first.length, NULL, record_datagram);
  }
  if (is(command, "openUdp")) open_udp((in_port_t)command->number);
  if (is(command, "disconnect")) disconnect();
  if (is(command, "mode")) link_mode = (int)command->number;
  return 0;
}

int main(int count, char **arguments) {
  if (count != 3) return 2;
  FILE *input = fopen(arguments[1], "r");
  FILE *output = fopen(arguments[2], "w");
  log_stream = open_memstream(&log_text, &log_length);
  for (struct command command = {0}; read_command(&command, input); fflush(output)) {
    if (!is(&command, "log") && !is(&command, "events")) {
      fprintf(output, "%.17g\n", apply(&command));
      continue;
    }
    pthread_mutex_lock(&log_lock);
    fflush(log_stream);
    fprintf(output, "%s\n", log_text);
    pthread_mutex_unlock(&log_lock);
  }
}
