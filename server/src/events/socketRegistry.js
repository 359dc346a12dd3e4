import { CLOSE_CODES } from '@rekan/rules/events';

const MAX_SOCKETS_PER_MEMBER = 20;

/** This process's authenticated sockets, by member. */
export class SocketRegistry {
    #connectionsByMember = new Map();
    revocationCount = 0;

    add(socket, { member, sessionId }) {
        const connections = [...this.#listConnections(member.id), { socket, sessionId }];
        // The oldest socket is the likeliest to be dead, so it is the one that is closed.
        if (connections.length > MAX_SOCKETS_PER_MEMBER) {
            connections.shift().socket.close(CLOSE_CODES.tooManySockets, 'Too many sockets');
        }
        this.#connectionsByMember.set(member.id, connections);
        socket.once('close', () => this.#remove(socket, member.id));
    }

    /** Delivers an outbox message: {memberId, event} or {memberId, revokedSessionId}. */
    deliver({ memberId, event, revokedSessionId }) {
        this.revocationCount += revokedSessionId ? 1 : 0;
        for (const { socket, sessionId } of this.#listConnections(memberId)) {
            if (event) {
                socket.send(JSON.stringify(event));
            } else if (sessionId === revokedSessionId) {
                socket.close(CLOSE_CODES.unauthenticated);
            }
        }
    }

    listSessionIds() {
        return [...this.#connectionsByMember.values()].flat().map(({ sessionId }) => sessionId);
    }

    /** Closes the sockets of `revokedSessionIds` and tells every other client to refetch. */
    resynchronize(revokedSessionIds) {
        for (const { socket, sessionId } of [...this.#connectionsByMember.values()].flat()) {
            if (revokedSessionIds.has(sessionId)) {
                socket.close(CLOSE_CODES.unauthenticated);
            } else {
                socket.send(JSON.stringify({ type: 'resync' }));
            }
        }
    }

    #listConnections(memberId) {
        return this.#connectionsByMember.get(memberId) ?? [];
    }

    #remove(socket, memberId) {
        const remaining = this.#listConnections(memberId).filter(connection => connection.socket !== socket);
        if (remaining.length > 0) {
            this.#connectionsByMember.set(memberId, remaining);
        } else {
            this.#connectionsByMember.delete(memberId);
        }
    }
}
