const CHANCES = { editRow: 0.03, changeAssignment: 0.05, assigned: 0.7 };

/**
 * What the administrator may do after any gate's scan: cancel, delete or restore the ticket that was
 * just scanned, and take the service from an operator or give it back.
 */
export function busyAdmin({ admin, service, operators, count }) {
  const valuesPath = `/databases/${service.databaseId}/values`;
  const edits = [
    (value) => admin.post(valuesPath, { values: [{ value, status: 'invalid' }] }),
    (value) => admin.post(valuesPath, { values: [{ value, status: 'valid' }] }),
    (value) => admin.post(`${valuesPath}/delete`, { values: [value] }),
  ];

  async function act(random, value) {
    if (random.happens(CHANCES.editRow)) {
      await random.pick(edits)(value);
      count('edited rows');
    }
    if (random.happens(CHANCES.changeAssignment)) {
      // The first operator keeps the service, so that the evening always comes to its end.
      const { user } = random.pick(operators.slice(1));
      const serviceIds = random.happens(CHANCES.assigned) ? [service.id] : [];
      await admin.patch(`/users/${user.id}`, { serviceIds });
      if (serviceIds.length === 0) count('unassigned operators');
    }
  }

  return (random, value) =>
    act(random, value).catch((error) => {
      if (error.code !== 'unreachable') throw error;
    });
}
