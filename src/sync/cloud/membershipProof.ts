import { base64 } from '@scure/base';
import type { MembershipProof } from '@shared/api';
import { signDeviceProof } from '@shared/deviceProof';
import { isCreatedBy } from '@shared/ids';
import { registersDevice } from '../changeLog';
import type { Replica } from '../replica';

/** Lets the server link this phone's member to the account `userId`, if a restore has lost either. */
export function createMembershipProof({ credentials, log, team }: Replica, userId: string): MembershipProof {
  const { teamId, memberId, device, secretKey } = credentials;
  return {
    device,
    registration: log.changes
      .filter((change) => isCreatedBy(memberId, change) || registersDevice(change, device))
      .map(({ bytes }) => base64.encode(bytes)),
    signature: base64.encode(signDeviceProof(teamId, userId, secretKey)),
    displayName: team.membersById.get(memberId)?.name ?? '',
  };
}
