export { EmptyBoardNote, type EmptyBoardNoteProps } from './EmptyBoardNote';
