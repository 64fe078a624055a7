export { Message } from './Message';
export { MessageScreen } from './MessageScreen';
