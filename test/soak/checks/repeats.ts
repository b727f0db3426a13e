const lasting = [
  'blocks',
  'bookings',
  'cases',
  'claims',
  'damageMarks',
  'deskLog',
  'tripEvents',
  'vehicles',
];

const isFailedCommand = ({ to, target }) =>
  to === 'carCommands' && target.answer !== 'confirmed';

/**
 * However often a request is sent, one sending at most has an effect. The one
 * exception: a car's failure to answer may be followed by its success.
 */
export function watchEffects({ journal }, { action, requestId }) {
  const effects = [];
  // Any sending may be the one that runs the job, as the sweep might have.
  const watched = action === 'desk.retryJob' ? ['deskLog'] : lasting;
  return () => {
    let hasActed = false;
    return writes => {
      if (hasActed || !writes.some(({ to }) => watched.includes(to))) {
        return;
      }
      hasActed = true;
      effects.push(writes.some(isFailedCommand) ? 'failed' : 'done');
      if (effects.length > 1 && effects.join() !== 'failed,done') {
        journal.violate(
          `One ${action} took effect twice`,
          [requestId],
          effects.join(', then '),
        );
      }
    };
  };
}
