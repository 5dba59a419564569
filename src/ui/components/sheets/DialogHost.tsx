import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  createRef,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
  type RefObject,
} from 'react';
import { Keyboard, Modal, Platform, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DarkPalette, useAlwaysDark } from '../../theme';
import { useDeferred } from '../layout/use-deferred';

interface Host {
  show(dialog: ReactNode): void;
  /**
   * Closes the dialog and then runs `run`. iOS drops a system sheet that opens while a modal is
   * still closing.
   */
  closeThen(run: () => void): void;
  readonly titleId: string;
  /** What Escape and Android's Back do, as set by the sheet on show. */
  readonly dismissRef: RefObject<(() => void) | null>;
}

const HostContext = createContext<Host | undefined>(undefined);

/** False until a field in the dialog can raise the keyboard. */
export const DialogReadyContext = createContext(true);

export function useDialogHost(): Host {
  const host = use(HostContext);
  if (!host) throw new Error('Dialogs must be opened inside a DialogHost');
  return host;
}

/** `open` takes an element that renders a `Sheet`, and shows it. One that the player opens is dark. */
export function useDialogs() {
  const { show, closeThen } = useDialogHost();
  const dark = useAlwaysDark();
  return useMemo(
    () => ({
      open(dialog: ReactNode) {
        // A search's keyboard would cover the sheet.
        Keyboard.dismiss();
        show(dark ? <DarkPalette>{dialog}</DarkPalette> : dialog);
      },
      close: () => show(undefined),
      closeThen,
    }),
    [show, closeThen, dark],
  );
}

export type Level = 'on-screen' | 'under-dialog' | 'in-dialog';

interface Props {
  /** A dialog that nobody asked for. It waits until no other is open. */
  waiting?: ReactNode;
  /** Drawn over the screen, and again over an open dialog. */
  overlay: ComponentType<{ level: Level }>;
  children: ReactNode;
}

/** All dialogs share one modal, because iOS drops a modal that opens while another is closing. */
export function DialogHost({ waiting, overlay: Over, children }: Props) {
  const [opened, show] = useState<ReactNode>();
  const titleId = useId();
  const [sequel, setSequel] = useState<{ run(): void }>();
  const host = useMemo<Host>(
    () => ({
      show,
      titleId,
      dismissRef: createRef(),
      closeThen(run) {
        show(undefined);
        if (Platform.OS === 'ios') setSequel({ run });
        else run();
      },
    }),
    [titleId],
  );
  const navigation = useNavigation();
  const wanted = opened ?? waiting;
  const dialog = useDeferred(!!wanted) && wanted;

  // The browser's Back works under a modal, and would leave it over the wrong screen.
  useEffect(() => navigation.addListener('state', () => show(undefined)), [navigation]);

  return (
    <HostContext value={host}>
      {children}
      <Over level={dialog ? 'under-dialog' : 'on-screen'} />
      {(dialog || sequel) && (
        <DialogWindow
          visible={!!dialog}
          aria-labelledby={titleId}
          onRequestClose={() => host.dismissRef.current?.()}
          onDismiss={() => {
            setSequel(undefined);
            sequel?.run();
          }}
        >
          {dialog}
          {dialog && <Over level="in-dialog" />}
        </DialogWindow>
      )}
    </HostContext>
  );
}

function DialogWindow({ children, ...props }: ModalProps) {
  // Android raises no keyboard for a field whose window is not yet on show.
  const [ready, setReady] = useState(Platform.OS !== 'android');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => setReady(true)}
      {...props}
    >
      {/* An Android modal is a window of its own, which needs its own root for gestures. */}
      <GestureHandlerRootView>
        <DialogReadyContext value={ready}>{children}</DialogReadyContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
