export { OfflineNotice, TimetableNotice } from './BoardNotices';
