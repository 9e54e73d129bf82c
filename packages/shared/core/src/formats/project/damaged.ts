import { Refusal } from '../../errors/refusal';

export function damaged(cause: string): Refusal {
  return new Refusal('unreadable', "Couldn't read this project.", cause);
}
