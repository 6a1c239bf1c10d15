/** Writes `profile.roles` to the custom claims, creating the Auth user if it does not exist. */
export async function syncRoleClaims(auth, profile) {
  try {
    await auth.createUser({ uid: profile.id });
  } catch (error) {
    if (error.code !== 'auth/uid-already-exists') throw error;
  }
  await auth.setCustomUserClaims(profile.id, { roles: profile.roles });
}

/** Grants or revokes `role`, and returns the changed profile. */
export function setRole(transaction, profile, role, isGranted) {
  const { auth, db } = transaction.context;
  const otherRoles = profile.roles.filter((otherRole) => otherRole !== role);
  const changedProfile = { ...profile, roles: isGranted ? [...otherRoles, role] : otherRoles };
  transaction.update(`profiles/${profile.id}`, { roles: changedProfile.roles });
  transaction.runAfterCommit(async () => {
    await syncRoleClaims(auth, changedProfile);
    // Tells the app that a refreshed token now carries the new roles.
    await db.doc(`profiles/${profile.id}`).update({ claimedRoles: changedProfile.roles });
  });
  return changedProfile;
}
