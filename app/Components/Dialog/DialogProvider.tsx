import {
  createContext,
  Fragment,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';

/** Shows the element that `render` returns until it calls `resolve`. Null means cancelled. */
export type PresentDialog = <Result>(
  render: (resolve: (result: Result | null) => void) => ReactElement,
) => Promise<Result | null>;

export const PresentDialogContext = createContext<PresentDialog | null>(null);

interface DialogProviderProps {
  /** Receives the open dialogs, which must be rendered inside a portal host. */
  children(dialogs: ReactNode): ReactNode;
}

export function DialogProvider({ children }: DialogProviderProps): ReactElement {
  const [dialogs, setDialogs] = useState<readonly ReactElement[]>([]);
  const nextKey = useRef(0);

  const present = useCallback<PresentDialog>(
    (render) =>
      new Promise((resolve) => {
        const dialog = (
          <Fragment key={nextKey.current++}>
            {render((result) => {
              setDialogs((current) => current.filter((item) => item !== dialog));
              resolve(result);
            })}
          </Fragment>
        );
        setDialogs((current) => [...current, dialog]);
      }),
    [],
  );

  return <PresentDialogContext value={present}>{children(dialogs)}</PresentDialogContext>;
}
