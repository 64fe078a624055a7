export { EmptyBoardNote } from './EmptyBoardNote';
