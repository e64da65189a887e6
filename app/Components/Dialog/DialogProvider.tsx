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
  // The second press of a double tap can arrive before the next render, so state cannot guard it.
  const openKey = useRef<number | null>(null);
  const nextKey = useRef(0);

  const present = useCallback<PresentDialog>((render) => {
    if (openKey.current !== null) {
      return Promise.resolve(null);
    }
    const key = nextKey.current++;
    openKey.current = key;

    return new Promise((resolve) => {
      const content = render((result) => {
        if (openKey.current === key) {
          openKey.current = null;
          setDialog(null);
          resolve(result);
        }
      });
      setDialog(<Fragment key={key}>{content}</Fragment>);
    });
  }, []);

  return <PresentDialogContext value={present}>{children(dialog)}</PresentDialogContext>;
}
