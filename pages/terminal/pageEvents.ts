import type { PageEvent, ViewState } from '../../src/terminal/pageProtocol';
import { postToApp } from '../shared/bridge';

export const postEvent = postToApp<PageEvent>;

export function postViewState(changes: Partial<ViewState>): void {
  postEvent({ type: 'viewState', changes });
}

/** Returns a setter that posts only when the value changes. */
export function createFlagReporter(
  name: 'isAtEnd' | 'hasSelection',
): (value: boolean) => void {
  let reportedValue: boolean | undefined;
  return value => {
    if (value !== reportedValue) {
      reportedValue = value;
      postViewState({ [name]: value });
    }
  };
}
