import {
  createContext,
  Fragment,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';

/**
 * Shows the element that `render` returns until it calls `resolve`. Null means cancelled, which
 * is also the result while another dialog is open.
 */
export type PresentDialog = <Result>(
  render: (resolve: (result: Result | null) => void) => ReactElement,
) => Promise<Result | null>;

export const PresentDialogContext = createContext<PresentDialog | null>(null);

interface DialogProviderProps {
  /** Receives the open dialog, which must be rendered inside a portal host. */
  children(dialog: ReactNode): ReactNode;
}

export function DialogProvider({ children }: DialogProviderProps): ReactElement {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const isOpen = useRef(false);
  const nextKey = useRef(0);

  const present = useCallback<PresentDialog>((render) => {
    // The second press of a double tap can arrive before the first dialog covers the screen.
    if (isOpen.current) {
      return Promise.resolve(null);
    }
    isOpen.current = true;
    return new Promise((resolve) => {
      setDialog(
        <Fragment key={nextKey.current++}>
          {render((result) => {
            isOpen.current = false;
            setDialog(null);
            resolve(result);
          })}
        </Fragment>,
      );
    });
  }, []);

  return <PresentDialogContext value={present}>{children(dialog)}</PresentDialogContext>;
}
