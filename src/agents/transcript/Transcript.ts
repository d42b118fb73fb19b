import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { ChatFiles } from '../ChatFiles';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { chatItemSchema, type ChatItem } from './items';
import {
  createTranscriptState,
  settleItem,
  transcriptStateSchema,
  type TranscriptState,
} from './transcriptState';

/** The state file keeps one to two pages of items, which is what a chat reads to open. */
export const PAGE_SIZE = 20;
/** Beyond this many items, a step that is still running no longer holds back the ones after it. */
const MAX_STATE_ITEM_COUNT = 5 * PAGE_SIZE;
const PAGES_PER_LOAD = 3;

const stateFormat = { schema: transcriptStateSchema };
const pageFormat = { schema: z.array(chatItemSchema) };

const isSettled = (item: ChatItem) => settleItem(item) === item;

function findFullPage(items: ChatItem[]): ChatItem[] | null {
  const candidates =
    items.length > MAX_STATE_ITEM_COUNT ? items.filter(isSettled) : items;
  const page = candidates.slice(0, PAGE_SIZE);
  return candidates.length >= 2 * PAGE_SIZE && page.every(isSettled)
    ? page
    : null;
}

/** A chat's items on the device: a small state file that is rewritten, and pages that are not. */
export class Transcript {
  /** The loaded pages, oldest first. The last one precedes `state.items`. */
  private pages: ChatItem[][] = [];
  private listing = { key: [] as unknown[], items: [] as ChatItem[] };

  private constructor(
    private readonly files: ChatFiles,
    private readonly fileName: string,
    readonly state: TranscriptState,
  ) {}

  static async open(files: ChatFiles): Promise<Transcript> {
    const { name, data } = await files.openJson('transcript', stateFormat);
    return new Transcript(files, name, data ?? createTranscriptState());
  }

  /** Returns the same array until an item changes or a page is loaded. */
  listItems(): ChatItem[] {
    const { items } = this.state;
    const key = [this.countUnloadedPages(), this.state.pageCount, ...items];
    if (!shallow(key, this.listing.key)) {
      this.listing = {
        key,
        items: ([] as ChatItem[]).concat(...this.pages, items),
      };
    }
    return this.listing.items;
  }

  hasEarlierItems(): boolean {
    return this.countUnloadedPages() > 0;
  }

  async loadEarlierItems(): Promise<void> {
    const endIndex = this.countUnloadedPages();
    const startIndex = Math.max(0, endIndex - PAGES_PER_LOAD);
    const pages = await Promise.all(
      Array.from({ length: endIndex - startIndex }, (_, index) =>
        this.files.readJson(this.getPageName(startIndex + index), pageFormat),
      ),
    );
    if (this.countUnloadedPages() === endIndex) {
      this.pages.unshift(...pages.map(page => page ?? []));
    }
  }

  unloadEarlierItems(): void {
    this.pages = [];
  }

  /** Pages are written first. After a kill, a page that the state file does not count is written again. */
  readonly save = coalesceCalls(async () => {
    const { state, files } = this;
    for (
      let page = findFullPage(state.items);
      page;
      page = findFullPage(state.items)
    ) {
      const pagedItems = new Set(page);
      await files.writeJson(
        this.getPageName(state.pageCount),
        pageFormat,
        page,
      );
      state.items = state.items.filter(item => !pagedItems.has(item));
      state.pageCount++;
      this.pages.push(page);
    }
    await files.writeJson(this.fileName, stateFormat, state);
  });

  private countUnloadedPages(): number {
    return this.state.pageCount - this.pages.length;
  }

  private getPageName(index: number): string {
    return `${this.fileName}.pages/${index}`;
  }
}
