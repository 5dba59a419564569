// Runs the queue's rules with no thread. Each command's number is the host's time, and it prints
// a line of JSON: the result, the schedule's time, and the packets that a "send" took.
#include <math.h>

#include "command.h"
#include "packet_schedule.h"

static double apply(struct packet_schedule *schedule, const struct command *command) {
  struct list first = command->first;
  if (is(command, "enqueue")) {
    return packet_schedule_enqueue(schedule, first.bytes, first.length, command->second.bytes,
                                   command->second.length);
  }
  if (is(command, "cancel")) return packet_schedule_cancel(schedule);
  if (is(command, "release")) return packet_schedule_release(schedule, first.bytes, first.length);
  if (is(command, "end")) packet_schedule_end(schedule);
  return packet_schedule_idle_ms(schedule);
}

int main(void) {
  struct packet_schedule schedule = packet_schedule_start(false, 0);
  for (struct command command = {0}; read_command(&command, stdin);) {
    if (is(&command, "start") || is(&command, "start-when-due")) {
      packet_list_clear(&schedule.committed);
      schedule = packet_schedule_start(is(&command, "start-when-due"), command.number);
    }
    packet_schedule_advance(&schedule, command.number);
    double result = apply(&schedule, &command);
    printf(isfinite(result) ? "[%.17g," : "[null,", result);
    printf("%.17g", schedule.now_ms);
    for (const struct packet *due; is(&command, "send") && (due = packet_schedule_due(&schedule));) {
      printf(",[%.17g,\"", schedule.origin_ms + due->at_ms);
      print_hex(stdout, due->bytes, due->length);
      printf("\"]");
      packet_schedule_sent(&schedule);
    }
    puts("]");
  }
  packet_list_clear(&schedule.committed);
}
