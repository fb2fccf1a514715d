/** An undetermined `Permission`. Set `status` for an earlier decision, or `answer` for the next prompt. */
export function createPermissionFake() {
  const permission = {
    status: 'undetermined',
    answer: 'granted',
    getStatus: async () => permission.status,
    requestAccess: jest.fn(async () => {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.status;
    }),
  };
  return permission;
}
