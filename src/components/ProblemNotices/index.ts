export { ProblemNotices } from './ProblemNotices';
