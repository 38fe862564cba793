/** The server's one source of time, so that the stand-in can move it. */
export class Clock {
  offsetSeconds = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetSeconds * 1000);
  }

  after(seconds: number): Date {
    return new Date(this.now().getTime() + seconds * 1000);
  }

  secondsSince(instant: Date): number {
    return (this.now().getTime() - instant.getTime()) / 1000;
  }
}
