import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useApp, useSetting } from '../app-context';
import { Button } from '../components/controls/Button';
import { Choice } from '../components/controls/Choice';
import { useDialogs } from '../components/sheets/DialogHost';
import { Sheet } from '../components/sheets/Sheet';

const ORDERS = [
  { value: 'title', label: 'Title' },
  { value: 'date-added', label: 'Date Added' },
] as const;

export function SortButton() {
  const order = useSetting('myMidiOrder');
  const { settings } = useApp();
  const dialogs = useDialogs();
  const { label } = ORDERS.find(({ value }) => value === order)!;
  const sheet = (
    <Sheet title="Sort By">
      <Choice
        label="Sort by"
        options={ORDERS}
        value={order}
        onChange={(myMidiOrder) => {
          dialogs.close();
          settings.update({ myMidiOrder });
        }}
      />
    </Sheet>
  );
  return (
    <Button
      kind="quiet"
      icon={ArrowUpDown}
      label={`By ${label}`}
      aria-label={`Sort by ${label}`}
      onPress={() => dialogs.open(sheet)}
    />
  );
}
