/** `line('0,0 5,0')` is `[[0, 0], [5, 0]]`. */
export const line = text => text.split(' ').map(point => point.split(',').map(Number));
