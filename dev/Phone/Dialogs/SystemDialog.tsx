import type { FakeDialog, OpenDialog } from '@dev/Fakes/FakeDialog';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

interface SystemDialogProps {
  title: string;
  /** The handler of each button, by label. The last one is the main action. */
  actions: Record<string, () => void>;
  children?: ReactNode;
}

/** The frame of every stand-in for an Android dialog or settings page. */
export function SystemDialog({ title, actions, children }: SystemDialogProps): ReactElement {
  return (
    <div className="system-backdrop">
      <section className="system-dialog" role="dialog" aria-label={`Android: ${title}`}>
        <small className="secondary">Simulated Android</small>
        <h2>{title}</h2>
        {children}
        <footer>
          {Object.entries(actions).map(([label, onClick]) => (
            <button key={label} onClick={onClick}>
              {label}
            </button>
          ))}
        </footer>
      </section>
    </div>
  );
}

interface WhenOpenProps<Request, Response> {
  dialog: FakeDialog<Request, Response>;
  children: (openDialog: OpenDialog<Request, Response>) => ReactNode;
}

export function WhenOpen<Request, Response>(props: WhenOpenProps<Request, Response>): ReactNode {
  const openDialog = useStore(props.dialog.openDialog);
  return openDialog === null ? null : props.children(openDialog);
}
