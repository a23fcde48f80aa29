export interface DeviceCall {
  /** The interface and method, such as `fileStore.moveFile` or `sqlConnection.execute`. */
  name: string;
  args: unknown[];
  /** Counts from 0, starting when the predicate was installed. */
  index: number;
}

type CallPredicate = (call: DeviceCall) => boolean;
type CallObserver = (name: string, args: unknown[]) => void;

const SYNCHRONOUS_METHODS = ['getFileUri', 'subscribeToPress'];

/** One run of the app. Its asynchronous device calls pass through here, for fault injection. */
export class AppProcess {
  private isKilled = false;
  private readonly observers = new Set<CallObserver>();

  constructor(private readonly onKill: () => void) {}

  /** Rejects each call that matches, before it takes effect. Returns the function that stops it. */
  failCalls(predicate: CallPredicate): () => void {
    return this.observeCalls(call => {
      if (predicate(call)) throw new Error(`injected failure in ${call.name}`);
    });
  }

  /** Kills the process just before the first call that matches, and resolves at that moment. */
  killAtCall(predicate: CallPredicate): Promise<void> {
    return new Promise(resolve => {
      this.observeCalls(call => {
        if (!predicate(call)) return;
        this.kill();
        resolve();
      });
    });
  }

  /** Returns a list that receives every later call. */
  recordCalls(): DeviceCall[] {
    const calls: DeviceCall[] = [];
    this.observeCalls(call => calls.push(call));
    return calls;
  }

  /** Later device calls have no effect and never settle, so no catch or finally block runs. */
  kill(): void {
    if (this.isKilled) return;
    this.isKilled = true;
    this.onKill();
  }

  interceptCalls<Target extends object>(targetName: string, target: Target): Target {
    return new Proxy(target, {
      get: (_target, key) => {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function' || typeof key !== 'string') return member;
        const callMethod = (...args: unknown[]): unknown => Reflect.apply(member, target, args);
        if (SYNCHRONOUS_METHODS.includes(key)) return callMethod;
        return async (...args: unknown[]) => {
          if (!this.isKilled)
            this.observers.forEach(notify => notify(`${targetName}.${key}`, args));
          return this.isKilled ? new Promise(() => undefined) : callMethod(...args);
        };
      },
    });
  }

  /** Calls `listener` before each later call. Returns the function that stops it. */
  observeCalls(listener: (call: DeviceCall) => void): () => void {
    let callCount = 0;
    const observer: CallObserver = (name, args) => listener({ name, args, index: callCount++ });
    this.observers.add(observer);
    return () => this.observers.delete(observer);
  }
}
