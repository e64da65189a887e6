import { createStore } from 'zustand/vanilla';

export interface OpenDialog<Request, Response> {
  request: Request;
  respond(response: Response): void;
}

/** A system dialog. A test scripts its response; the simulated phone shows it to the user. */
export class FakeDialog<Request, Response> {
  /** Every request so far, oldest first. */
  readonly requests: Request[] = [];
  readonly openDialog = createStore<OpenDialog<Request, Response> | null>(() => null);
  /** When true, a request without a scripted response stays open until `respond` is called. */
  isInteractive = false;
  private readonly scriptedResponses: Response[] = [];

  constructor(private readonly defaultResponse: Response) {}

  setNextResponse(response: Response): void {
    this.scriptedResponses.push(response);
  }

  show(request: Request): Promise<Response> {
    this.requests.push(request);
    if (this.scriptedResponses.length > 0) {
      return Promise.resolve(this.scriptedResponses.shift() as Response);
    }
    if (!this.isInteractive) {
      return Promise.resolve(this.defaultResponse);
    }
    return new Promise((resolve) => {
      const respond = (response: Response): void => {
        this.openDialog.setState(null, true);
        resolve(response);
      };
      this.openDialog.setState({ request, respond }, true);
    });
  }
}
