export { PromptSheet } from './PromptSheet';
