import { mean, median } from '../../publish/fitting/statistics';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { arrange } from '../../src/music/arrange';
import { barsOf, msAt, quartersAt } from '../../src/music/beats';
import { withEvents } from '../../src/music/edit-score';
import { isStrike, valueOf, withValue } from '../../src/music/message';
import { perform } from '../../src/music/performing/perform';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { strikeVelocity } from '../../src/music/velocity-curve';
import { groupBy } from '../../src/runtime/grouping';
import { atOnce } from '../../src/runtime/steps';
import { soundedStrikes } from '../playback/solenoid-piano';
import * as faults from './faults';
import { compare, pressAt } from './listening';

/** Performs a score and puts the result through every check. */
export function review(score, { period, expression = 'full', speed = 1 }) {
  const performed = perform(score, { period, expression, speed });
  const heard = compare(score, performed, speed);
  const isWritten = ({ downMs, upMs }) => {
    const middle = quartersAt(performed, (speed * (downMs + upMs)) / 2);
    return pressAt(heard.writtenPresses, msAt(score, middle) / speed - 0.01);
  };
  const withAddedPedal = { ...heard, presses: heard.presses.filter((press) => !isWritten(press)) };

  const beats = beatsOf(score, speed)
    .map((quarters) => ({
      writtenMs: msAt(score, quarters) / speed,
      playedMs: msAt(performed, quarters) / speed,
    }))
    .filter(({ writtenMs }) => writtenMs <= score.durationMs / speed);
  const barsMs = barsOf(score).map(({ atQuarters }) => msAt(score, atQuarters) / speed);
  const brokenChanges = [beats.map(({ writtenMs }) => writtenMs), barsMs].flatMap((startsMs) =>
    faults.harmonyChanges(groupedFrom(startsMs, heard.notes)),
  );
  const [before, after] = [score, performed].map((version) => soundedOnSolenoids(version, speed));
  // The length is counted afresh from the events, as it would be if they were saved and read again.
  const saved = atOnce(withEvents(performed, performed));
  return {
    lengthChangeMs: saved.durationMs - score.durationMs,
    meanVelocity: mean(heard.notes.map(({ played }) => played.velocity)),
    medianVelocity: median(heard.notes.map(({ played }) => played.velocity)),
    longNoteShare: faults.longNoteShare(heard),
    strikesGained: after.map((count, setting) => count - before[setting]),
    brokenChanges: brokenChanges.length,
    mixedBrokenChanges: faults.mixedHarmonies(withAddedPedal, brokenChanges).length,
    faults: {
      leftDown: faults.leftDown(heard),
      velocitiesOutOfRange: faults.velocitiesOutOfRange(heard),
      hurriedRepeats: faults.hurriedRepeats(heard),
      longPresses: faults.longPresses(withAddedPedal),
      hastyChanges: faults.hastyChanges(heard),
      mixedChords: faults.mixedHarmonies(withAddedPedal, faults.harmonyChanges(heard.chords)),
      muddyRuns: faults.muddyRuns(withAddedPedal),
      lurches: faults.lurches(beats),
      loneNotes: faults.loneNotes(heard),
    },
  };
}

/** The positions of the beats that a foot would tap: parts of a bar that last 300 ms or more. */
function beatsOf(score, speed) {
  return barsOf(score).flatMap(({ atQuarters, beats, beatUnit, lengthQuarters }) => {
    const beatMs = (msAt(score, atQuarters + 4 / beatUnit) - msAt(score, atQuarters)) / speed;
    const counts = beatMs > 1200 ? [1 / 2] : beats % 3 === 0 ? [1, 3] : [1, 2];
    const step = ((counts.find((count) => count * beatMs >= 300) ?? beats) * 4) / beatUnit;
    return Array.from(
      { length: Math.max(1, Math.floor(lengthQuarters / step)) },
      (_, beat) => atQuarters + beat * step,
    );
  });
}

function groupedFrom(startsMs, notes) {
  let group = 0;
  const groupOf = ({ startMs }) => {
    while (startsMs[group + 1] <= startMs + 1) group++;
    return group;
  };
  return [...groupBy(notes, groupOf).values()];
}

/** With default settings, and at Piano Volume 40% with a softest strike of 25. */
function soundedOnSolenoids(score, speed) {
  const { timesMs, messages } = arrange(score, DEFAULT_PROFILE, {
    ...AS_WRITTEN,
    tempoPct: 100 * speed,
  });
  return [{ volumePct: 100 }, { volumePct: 40, softest: 25 }].map((settings) => {
    const curve = { ...DEFAULT_PROFILE, ...settings };
    const log = Array.from(messages, (message, index) => ({
      atMs: timesMs[index] / speed,
      message: isStrike(message)
        ? withValue(message, strikeVelocity(valueOf(message), curve))
        : message,
    }));
    return soundedStrikes(log).flat().length;
  });
}
