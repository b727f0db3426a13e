import { policy } from '@domain/policy';
import type {
  CommandState,
  VehicleAccess,
} from '@server/gateways/vehicleAccess';
import type { StandInState } from './state';

export function fakeVehicleAccess(
  state: StandInState,
  now: () => number,
): VehicleAccess {
  const find = (commandId: string) =>
    state.commands.find(each => each.commandId === commandId);

  async function check({
    commandId,
  }: {
    commandId: string;
  }): Promise<CommandState> {
    const { behaviour = 'never', at = 0 } = find(commandId) ?? {};
    const late = now() > at + policy.carAnswersWithin ? 'confirmed' : 'pending';
    const states = {
      confirm: 'confirmed',
      refuse: 'refused',
      never: 'pending',
      late,
    } as const;
    return { state: states[behaviour] };
  }

  return {
    /** Any six digits pair, each with a device of its own. */
    pair: async ({ pairingCode }) => ({
      deviceId: /^\d{6}$/.test(pairingCode) ? `device_${pairingCode}` : null,
    }),
    send(command) {
      if (!find(command.commandId)) {
        state.commands.push({
          ...command,
          at: now(),
          behaviour: state.switches.car,
        });
      }
      return check(command);
    },
    check,
  };
}
