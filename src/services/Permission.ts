export type Permission = 'granted' | 'denied';
