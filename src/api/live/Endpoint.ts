import type { AppConfig } from '../../services/AppConfig';
import type { Clock } from '../../services/Clock';
import { HttpError, type Http, type HttpRequest, type Validators } from '../../services/Http';
import type { Instant } from '../../transit/time/units';
import type { FeedTrouble } from '../LiveFeed';

export interface LiveServices {
  http: Pick<Http, 'getIfChanged'>;
  clock: Pick<Clock, 'now'>;
  config: Pick<AppConfig, 'feedSettings'>;
}

/** Long enough for screens that open together to share an answer. */
const REUSE_SECONDS = 5;

/** One address, asked no more often than its operator allows and never twice at once. */
export class Endpoint {
  /** When it last sent a sound file, or said that the file is unchanged. */
  heardAt: Instant = 0;
  private validators: Validators = {};
  private inFlight: Promise<FeedTrouble | null> | null = null;
  private last: { askedAt: Instant; trouble: FeedTrouble | null } | null = null;

  constructor(
    private readonly services: LiveServices,
    private readonly request: HttpRequest,
    /** Takes in an answer, or rejects because it is garbled. */
    private readonly receive: (body: Uint8Array, fetchedAt: Instant) => Promise<void>,
    private readonly reuseSeconds = REUSE_SECONDS,
  ) {}

  refresh(): Promise<FeedTrouble | null> {
    const now = this.services.clock.now();
    // The rider can set the clock back, too.
    if (this.last && Math.abs(now - this.last.askedAt) < this.reuseSeconds) {
      return Promise.resolve(this.last.trouble);
    }
    this.inFlight ??= this.ask(now).finally(() => {
      this.inFlight = null;
    });
    return this.inFlight;
  }

  private async ask(askedAt: Instant): Promise<FeedTrouble | null> {
    const { http, clock } = this.services;
    try {
      const answer = await http.getIfChanged(this.request, this.validators);
      const heardAt = clock.now();
      if (answer) {
        await this.receive(answer.body, heardAt);
        this.validators = answer.validators;
      }
      this.heardAt = heardAt;
      this.last = { askedAt, trouble: null };
      return null;
    } catch (error) {
      const failure = error instanceof HttpError ? error.failure : 'garbled';
      // A refusal may mean "too often". After anything else the rider can try again at once.
      this.last = failure === 'refused' ? { askedAt, trouble: 'offline' } : null;
      return failure === 'timeout' ? 'slow' : 'offline';
    }
  }
}
