import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  createRef,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { Modal } from 'react-native';
import { PaletteContext, usePalette } from '../theme';

interface Host {
  show(dialog: ReactNode): void;
  readonly titleId: string;
  /** What Escape and Android's Back do, as set by the sheet on show. */
  readonly dismissRef: RefObject<(() => void) | null>;
}

const HostContext = createContext<Host | undefined>(undefined);

export function useDialogHost(): Host {
  const host = use(HostContext);
  if (!host) throw new Error('Dialogs must be opened inside a DialogHost');
  return host;
}

/** `open` takes an element that renders a `Sheet`, and shows it in the opener's palette. */
export function useDialogs(): { open(dialog: ReactNode): void; close(): void } {
  const { show } = useDialogHost();
  const colors = usePalette();
  return useMemo(
    () => ({
      open: (dialog) => show(<PaletteContext value={colors}>{dialog}</PaletteContext>),
      close: () => show(undefined),
    }),
    [show, colors],
  );
}

interface Props {
  /** A dialog that nobody asked for. It waits until no other is open. */
  waiting?: ReactNode;
  children: ReactNode;
}

/** All dialogs share one modal, because iOS drops a modal that opens while another is closing. */
export function DialogHost({ waiting, children }: Props) {
  const [opened, show] = useState<ReactNode>();
  const titleId = useId();
  const host = useMemo<Host>(() => ({ show, titleId, dismissRef: createRef() }), [titleId]);
  const navigation = useNavigation();
  const dialog = opened ?? waiting;

  // The browser's Back works under a modal, and would leave it over the wrong screen.
  useEffect(() => navigation.addListener('state', () => show(undefined)), [navigation]);

  return (
    <HostContext value={host}>
      {children}
      {dialog && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
          aria-labelledby={titleId}
          onRequestClose={() => host.dismissRef.current?.()}
        >
          {dialog}
        </Modal>
      )}
    </HostContext>
  );
}
