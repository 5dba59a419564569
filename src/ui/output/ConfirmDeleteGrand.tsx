import { useApp } from '../app-context';
import { Confirm } from '../components/sheets/Confirm';
import { formatSize } from '../format';

export function ConfirmDeleteGrand({ storedBytes }: { storedBytes: number }) {
  const { grand, notices } = useApp();
  return (
    <Confirm
      title="Delete Concert Grand?"
      text={`This frees ${formatSize(storedBytes)}. This device will use its built-in sound until you download it again.`}
      confirmLabel="Delete"
      onConfirm={() => notices.report(grand.remove())}
    />
  );
}
