/** Returns null for an active member who has joined. */
export const getMemberStatus = ({ active, userId, inviteExpiresAt }) => {
    if (!active) {
        return 'inactive';
    }
    if (userId) {
        return null;
    }
    if (!inviteExpiresAt) {
        return 'not_invited';
    }
    return new Date(inviteExpiresAt) > new Date() ? 'invited' : 'invite_expired';
};
