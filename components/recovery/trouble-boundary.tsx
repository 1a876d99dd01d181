import { Component, type ReactNode } from "react";
import { TroublePage } from "./trouble-page";

type State = { caught: { error: unknown } | null };

/** Turns a failed read or a render error into a plain page with a retry. */
export class TroubleBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { caught: null };

  static getDerivedStateFromError(error: unknown): State {
    return { caught: { error } };
  }

  render(): ReactNode {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    return <TroublePage error={caught.error} onRecovered={() => this.setState({ caught: null })} />;
  }
}
