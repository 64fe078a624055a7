/** Tells operators which app is asking, and nothing about the phone or the rider. */
export const USER_AGENT = 'Whistlestop (transit departures app)';
