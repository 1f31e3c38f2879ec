import { rowId } from '@shared/ids';
import { into } from '@dev/testing/teamAfter';
import { createTestTeam } from '@dev/testing/testTeam';
import { buildReopenPatches, buildDeleteRecordPatch, buildMoveRecordPatch } from '@/domain/handoffs';

describe('a reopening', () => {
  async function reopenApartFromSecondTap() {
    const fixture = createTestTeam({ people: 2, legs: 1 });
    const [captain, lead] = [await fixture.phone(0), await fixture.phone(1)];
    await fixture.clock.advance(2400_000);
    await captain.save([fixture.record(1, into(2400))]);
    const { change: lateTap } = await lead.save([fixture.record(1, into(2401))]);
    await fixture.clock.advance(60_000);
    await captain.save(buildReopenPatches(captain.team, fixture.clock.now()));
    await captain.replica.receiveFromPeer([lateTap.bytes]);
    return { fixture, captain };
  }

  test('withdraws a finish tap that syncs in after it', async () => {
    const { captain } = await reopenApartFromSecondTap();
    expect(captain.team.records.map(({ recordStatus }) => recordStatus)).toEqual(['reopened', 'reopened']);
  });

  test('lets a later tap finish the race', async () => {
    const { fixture, captain } = await reopenApartFromSecondTap();
    await captain.save([fixture.record(1, into(2500))]);
    expect(captain.team.handoffs[1].at).toBe(into(2500));
  });
});

describe('estimates', () => {
  function recordTapWithEstimates() {
    const { signer, record, derive } = createTestTeam({ people: 1, legs: 6 });
    const sourceId = rowId(signer.sign([record(5, into(9000))]));
    for (const number of [1, 2, 3, 4]) {
      const estimate = record(number, into(number * 1800), 'estimate');
      signer.sign([{ ...estimate, set: { ...estimate.set, sourceId } }]);
    }
    const listKinds = () => derive().handoffs.flatMap((handoff) => handoff?.kind ?? []);
    const moveTap = (number) => signer.sign([buildMoveRecordPatch(derive(), sourceId, number)]);
    return { signer, sourceId, listKinds, moveTap };
  }

  test('expire when their tap is deleted', () => {
    const { signer, sourceId, listKinds } = recordTapWithEstimates();
    signer.sign([buildDeleteRecordPatch(sourceId)]);
    expect(listKinds()).toEqual([]);
  });

  test('expire past the exchange that their tap is moved to', () => {
    const { listKinds, moveTap } = recordTapWithEstimates();
    moveTap(2);
    expect(listKinds()).toEqual(['estimate', 'tap']);
  });

  test('return when their tap is moved back', () => {
    const { listKinds, moveTap } = recordTapWithEstimates();
    moveTap(2);
    moveTap(5);
    expect(listKinds()).toEqual(['estimate', 'estimate', 'estimate', 'estimate', 'tap']);
  });
});
