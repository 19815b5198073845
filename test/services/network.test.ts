/** The two real clients, against an HTTP server on this machine. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SMALL_BODIES } from '@/astronomy/bodies';
import { createOrbitSource, DESIGNATIONS } from '@/services/orbit-source';
import { createPlaceLookup } from '@/services/place-lookup';
import published from '@/test/reference/small-body-elements.json';
import { createOrbitSourceStandIn } from '@/test/stand-ins/orbit-source';
import { createPlaceLookupStandIn } from '@/test/stand-ins/place-lookup';

let server, url, requests, respond;

const replyWith = (body, status = 200) => {
    respond = (response) => response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
};

beforeEach(async () => {
    requests = [];
    server = createServer((request, response) => {
        requests.push(request);
        respond(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    url = `http://127.0.0.1:${server.address().port}/api`;
});

afterEach(async () => {
    jest.restoreAllMocks();
    server.close().closeAllConnections();
    await once(server, 'close');
});

const orbitSource = (options = {}) =>
    createOrbitSource({ url, contact: 'ops@example.org', version: '1.2.3', ...options });

describe.each([
    ['the place lookup', (timeoutMs) => createPlaceLookup(url, timeoutMs).search('Paris')],
    ['the orbit source', (timeoutMs) => orbitSource({ timeoutMs }).fetch('1')],
])('%s rejects', (_, call) => {
    test('when the server is slow', async () => {
        respond = () => {};
        await expect(call(50)).rejects.toThrow('timeout');
    });

    test('when the connection is dropped', async () => {
        respond = (response) => response.destroy();
        await expect(call()).rejects.toMatchObject({ code: 'ECONNRESET', config: { timeout: 8000 } });
    });

    test.each([400, 403, 404, 503])('on status %d', async (status) => {
        replyWith([], status);
        await expect(call()).rejects.toMatchObject({ status });
    });

    test.each(['<html>Sign in</html>', '[{"name":"Par', 'null', '', '{}', '[null]'])(
        'on the reply %j',
        async (body) => {
            replyWith(body);
            await expect(call()).rejects.toThrow();
        },
    );
});

describe('the place lookup', () => {
    const PARIS = { name: 'Paris', lat: 48.85, lon: 2.35, utcOffsetMinutes: 60 };

    test('sends the text as text, and nothing else', async () => {
        replyWith([]);
        expect(await createPlaceLookup(url).search(' Évry & co #1? ')).toEqual([]);
        expect([...new URL(requests[0].url, url).searchParams]).toEqual([['q', 'Évry & co #1?']]);
    });

    test('keeps the sound entries and their known fields', async () => {
        const zoned = { ...PARIS, timeZone: 'Europe/Paris' };
        const faulty = [{ lat: null }, { lon: 200 }, { name: ' ' }, { utcOffsetMinutes: '60' }];
        replyWith([zoned, ...faulty.map((fault) => ({ ...PARIS, ...fault })), { ...PARIS, timeZone: null, id: 7 }]);
        expect(await createPlaceLookup(url).search('Paris')).toEqual([zoned, PARIS]);
    });

    test('asks nothing without an address or a text', async () => {
        expect(await createPlaceLookup(undefined).search('Paris')).toEqual([]);
        expect(await createPlaceLookup(url).search(' ')).toEqual([]);
        expect(requests).toEqual([]);
    });
});

describe('the orbit source', () => {
    const ELEMENTS = { epoch: 2461000.5, e: 0.08, a: 2.77, i: 10.6, om: 80.25, w: 73.3, ma: 0 };
    const orbitReply = (changes = {}, epoch = '2461000.5') => {
        const values = { q: '2.55', ma: '0', w: '73.3', om: '80.25', i: '1.06E1', a: '2.77', e: '.08', ...changes };
        return { orbit: { epoch, elements: Object.entries(values).map(([name, value]) => ({ name, value })) } };
    };

    test('asks by number at full precision, and says who calls', async () => {
        replyWith(orbitReply());
        expect(await orbitSource().fetch(DESIGNATIONS.sedna)).toEqual(ELEMENTS);
        expect(requests[0].url).toBe('/api?des=90377&full-prec=1');
        expect(requests[0].headers['user-agent']).toBe('Octant/1.2.3 (ops@example.org)');
    });

    test.each([
        ['ma', orbitReply({ ma: null })],
        ['w', orbitReply({ w: '' })],
        ['om', orbitReply({ om: undefined })],
        ['e', orbitReply({ e: '1.2' })],
        ['a', orbitReply({ a: '2.77 au' })],
        ['epoch', orbitReply({}, null)],
    ])('rejects an unusable %s', async (field, reply) => {
        replyWith(reply);
        await expect(orbitSource().fetch('1')).rejects.toMatchObject({ problems: [{ field }] });
    });

    test('rejects an ambiguous designation', async () => {
        replyWith({ code: 300, message: 'more than one object', list: [] }, 300);
        await expect(orbitSource().fetch('Diana')).rejects.toMatchObject({ status: 300 });
    });

    test('rejects an unknown body, and goes on to the next', async () => {
        const source = orbitSource();
        replyWith({ message: 'not found' });
        await expect(source.fetch('0')).rejects.toThrow('does not know 0');
        replyWith(orbitReply());
        expect(await source.fetch('1')).toEqual(ELEMENTS);
    });

    test('sends one request at a time', async () => {
        const seenWhenAnswered = [];
        respond = (response) =>
            setTimeout(() => {
                seenWhenAnswered.push(requests.length);
                response.end(JSON.stringify(orbitReply()));
            }, 20);
        await Promise.all(['1', '2', '3'].map(orbitSource().fetch));
        expect(seenWhenAnswered).toEqual([1, 2, 3]);
    });

    test('backs off for longer after each error, and afresh after a success', async () => {
        const source = orbitSource();
        const now = jest.spyOn(Date, 'now');
        const asksAt = async (seconds, status) => {
            const before = requests.length;
            now.mockReturnValue(seconds * 1000);
            replyWith(orbitReply(), status);
            await Promise.allSettled([source.fetch('1')]);
            return requests.length > before;
        };
        expect([await asksAt(0, 503), await asksAt(4, 200)]).toEqual([true, false]);
        expect([await asksAt(5, 503), await asksAt(14, 200), await asksAt(15, 200)]).toEqual([true, false, true]);
        expect([await asksAt(15, 503), await asksAt(20, 200)]).toEqual([true, true]);
    });
});

describe('the stand-ins', () => {
    test('know each small body by its designation, and can fail', async () => {
        const source = createOrbitSourceStandIn();
        for (const body of SMALL_BODIES)
            expect(published.bodies[body]).toMatchObject(await source.fetch(DESIGNATIONS[body]));
        source.mode = 'fail';
        await expect(source.fetch('1')).rejects.toThrow('refused');
    });

    test('find a place, time out or fail', async () => {
        expect(await createPlaceLookupStandIn().search('montreal')).toHaveLength(1);
        await expect(createPlaceLookupStandIn('time-out', 1).search('Paris')).rejects.toThrow('timed out');
        await expect(createPlaceLookupStandIn('fail').search('Paris')).rejects.toThrow('refused');
    });
});
