import type { Notice } from '../../../application/app';
import type { DownloadOutcome } from '../../../library/songs/download-all';
import { formatCount } from '../../../runtime/counting';

/** Says how Download All went. */
export function downloadNotice({
  downloaded,
  total,
  failures,
  stoppedBy,
}: DownloadOutcome): Notice {
  const [first, ...others] = failures;
  if (total === 0) return { tone: 'info', text: 'Already downloaded' };
  if (!first) return { tone: 'info', text: `Downloaded ${formatCount(downloaded, 'piece')}` };
  const titles = others.length > 0 ? `${first.title} and ${others.length} more` : first.title;
  const cause = stoppedBy?.message ?? `${titles}: ${first.failure.message}`;
  return { tone: 'error', text: `Downloaded ${downloaded} of ${total}. ${cause}` };
}
