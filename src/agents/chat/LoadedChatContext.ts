import type { Transcript } from '../transcript/Transcript';
import type { ChatContext } from './ChatContext';
import type { ChatImages } from './ChatImages';
import type { Outbox } from './Outbox';

export interface LoadedChatContext extends ChatContext {
  transcript: Transcript;
  outbox: Outbox;
  images: ChatImages;
}
