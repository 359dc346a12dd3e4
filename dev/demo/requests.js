import { addDaysToDate } from '@rekan/rules/dates';
import { addWorkingDays } from '@rekan/rules/schedule';
import { renderLetter } from './documents.js';

const decideInTurn = async (request, ...approvers) => {
    let current = request;
    for (const approver of approvers) {
        current = await approver.decideRequest(current);
    }
    return current;
};

/** Returns the {startDate, endDate} from the `first` to the `last` working day after `date`. */
const getRange = (schedule, date, first, last = first) => ({
    startDate: addWorkingDays(schedule, date, first),
    endDate: addWorkingDays(schedule, date, last),
});

export const seedPastRequests = async ({
    people: { dewi, budi, ratna, sari, agus, maria, kadek },
    schedule,
    firstDate,
    today,
}) => {
    const [annual, sick] = await dewi.listItems('/leave-types');
    const takeLeave = async (person, payload) =>
        decideInTurn(await person.submitRequest('leave', { leaveTypeId: annual.id, ...payload }), budi, dewi);

    await takeLeave(sari, {
        ...getRange(schedule, firstDate, 13, 14),
        reason: 'Pernikahan adik di Yogyakarta',
    });
    await takeLeave(maria, {
        startDate: today,
        endDate: addWorkingDays(schedule, today, 6),
        reason: 'Pulang kampung ke Medan',
    });
    const note = await kadek.uploadFile(
        await renderLetter('Surat Keterangan Sakit', 'Pasien memerlukan istirahat selama satu hari.'),
        'Surat dokter.pdf',
    );
    await takeLeave(kadek, {
        ...getRange(schedule, firstDate, 8),
        leaveTypeId: sick.id,
        reason: 'Demam',
        attachmentId: note.id,
    });

    const trip = {
        ...getRange(schedule, firstDate, 4, 6),
        destination: 'Surabaya',
        purpose: 'Contract renewal with a distributor',
        estimatedCost: 4_500_000,
    };
    await decideInTurn(await sari.submitRequest('travel', trip), budi);
    await decideInTurn(
        await sari.submitRequest('advance', {
            amount: 2_000_000,
            repaymentMonths: 3,
            purpose: 'Uang sekolah anak',
        }),
        budi,
        ratna,
    );

    const overtime = {
        date: addWorkingDays(schedule, firstDate, 10),
        startTime: '17:00',
        endTime: '20:00',
        reason: 'Tender documents',
    };
    await decideInTurn(await agus.submitRequest('overtime', overtime), budi);
    await budi.decideRequest(
        await sari.submitRequest('overtime', overtime),
        'rejected',
        'Agus is covering this one.',
    );
};

const submitTripClaim = async sari => {
    const [trip] = await sari.listItems('/requests?type=travel');
    const receipt = await sari.uploadFile(
        await renderLetter('Kuitansi Hotel', 'Dua malam, Rp 1.380.000. Lunas.'),
        'Kuitansi hotel.pdf',
    );
    const items = [
        {
            date: trip.payload.endDate,
            label: 'Hotel, two nights',
            amount: 1_380_000,
            attachmentId: receipt.id,
        },
        { date: trip.payload.startDate, label: 'Airport taxi', amount: 185_000 },
    ];
    return sari.submitRequest('reimbursement', { purpose: 'Surabaya trip', travelRequestId: trip.id, items });
};

export const seedRecentRequests = async ({ people, schedule, today, setHoursAgo }) => {
    const { dewi, hendra, budi, ratna, sari, agus, kadek, fajar, lina } = people;
    const [annual] = await dewi.listItems('/leave-types');

    setHoursAgo(7 * 24);
    await lina.submitRequest('remote_work', { ...getRange(schedule, today, 3, 4), reason: 'Renovasi rumah' });
    const claim = await submitTripClaim(sari);
    const promotion = await ratna.submitRequest('job_change', {
        targetMemberId: fajar.id,
        field: 'position',
        newValue: 'Senior Accountant',
        effectiveDate: addDaysToDate(today, 21),
    });

    setHoursAgo(50);
    await decideInTurn(claim, budi);
    await decideInTurn(promotion, hendra);
    await ratna.put('/deputy', { memberId: budi.id, ...getRange(schedule, today, 10, 12) });
    await decideInTurn(
        await fajar.submitRequest('leave', {
            ...getRange(schedule, today, 8),
            leaveTypeId: annual.id,
            reason: 'Mengurus paspor',
        }),
        ratna,
    );

    setHoursAgo(3);
    await agus.submitRequest('advance', { amount: 1_500_000, repaymentMonths: 3, purpose: 'Servis motor' });
    await kadek.submitRequest('overtime', {
        date: today,
        startTime: '17:00',
        endTime: '19:30',
        reason: 'Rekap faktur akhir bulan',
    });
    await agus.submitRequest('attendance_fix', {
        date: addWorkingDays(schedule, addDaysToDate(today, -12), 1),
        clockOut: '18:05',
        reason: 'Langsung pulang dari kantor pelanggan',
    });
    await sari.post('/requests', { type: 'travel', draft: true, payload: { destination: 'Bandung' } });
    await sari.submitRequest('leave', {
        ...getRange(schedule, today, 5, 7),
        leaveTypeId: annual.id,
        reason: 'Family holiday',
    });
};
