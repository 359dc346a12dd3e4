export class ApiError extends Error {
    constructor(signature, status, body) {
        super(`${signature} returned ${status}: ${JSON.stringify(body)}`);
        this.status = status;
        this.code = body.code;
        this.fields = body.fields;
        this.body = body;
    }
}

/** Calls Rekan's API as one member. Each method resolves to the reply's body or throws an ApiError. */
export class ApiClient {
    constructor(baseUrl, { token, member, org } = {}) {
        this.baseUrl = baseUrl;
        this.token = token;
        this.member = member;
        this.id = member?.id;
        this.org = org;
    }

    /** Resolves to the fetch Response, whatever its status. */
    send(method, path, body, headers) {
        const isJson = body !== undefined && !(body instanceof FormData);
        return fetch(this.baseUrl + path, {
            method,
            headers: {
                ...(this.token && { Authorization: `Bearer ${this.token}` }),
                ...(isJson && { 'Content-Type': 'application/json' }),
                ...headers,
            },
            body: isJson ? JSON.stringify(body) : body,
        });
    }

    async call(method, path, body, headers) {
        const response = await this.send(method, path, body, headers);
        const isJson = response.headers.get('content-type')?.includes('application/json');
        const reply = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
        if (!response.ok) {
            throw new ApiError(`${method} ${path}`, response.status, reply);
        }
        return reply;
    }

    get = (path, headers) => this.call('GET', path, undefined, headers);
    post = (path, body, headers) => this.call('POST', path, body, headers);
    put = (path, body) => this.call('PUT', path, body);
    patch = (path, body) => this.call('PATCH', path, body);
    delete = path => this.call('DELETE', path);
    listItems = async (path, headers) => (await this.get(path, headers)).items;

    uploadFile(bytes, name, path = '/files') {
        const form = new FormData();
        form.append('file', new Blob([bytes]), name);
        return this.post(path, form);
    }

    /** Posts to a route that signs a member in, and returns that member's client. */
    async startSession(path, body, headers) {
        return new ApiClient(this.baseUrl, await this.post(path, body, headers));
    }

    submitRequest(type, payload) {
        return this.post('/requests', { type, payload });
    }

    /** Decides the step of `request` that is current in that copy of it. */
    decideRequest(request, decision = 'approved', comment = undefined) {
        return this.post(`/steps/${request.steps[request.currentStep].id}/decision`, { decision, comment });
    }
}
