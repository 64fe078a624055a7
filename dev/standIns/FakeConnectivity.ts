import type { Connection, Connectivity } from '../../src/services/Connectivity';
import { Observable } from '../../src/storage/Observable';

export class FakeConnectivity implements Connectivity {
  private readonly connection = new Observable<Connection>('unmetered');

  set(connection: Connection): void {
    this.connection.set(connection);
  }

  current(): Promise<Connection> {
    return Promise.resolve(this.connection.get());
  }

  subscribe(listener: (connection: Connection) => void): () => void {
    return this.connection.subscribe(() => listener(this.connection.get()));
  }
}
