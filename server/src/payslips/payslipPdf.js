import { readFileSync } from 'node:fs';
import { formatDate, formatMoney, formatMonth, interpolate } from '@rekan/rules/format';
import { getDateInZone } from '@rekan/rules/timeZones';
import { chunk } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { PAYSLIP_TEXTS } from './payslipTexts.js';

const readFont = weight =>
    readFileSync(new URL(`../../fonts/PlusJakartaSans-${weight}.ttf`, import.meta.url));

const FONTS = { regular: readFont('Regular'), bold: readFont('Bold') };
const COLORS = { text: '#111827', muted: '#4B5563', rule: '#D8DBE2', accent: '#4F46E5' };

const MARGIN = 56;
const BOTTOM_MARGIN = 80;
const CONTENT_WIDTH = 595.28 - 2 * MARGIN;
const AMOUNT_WIDTH = 190;
const LABEL_WIDTH = CONTENT_WIDTH - AMOUNT_WIDTH;
const ROW_PADDING = 6;

const TEXT_STYLES = {
    company: { font: 'bold', size: 17, color: COLORS.text },
    title: { font: 'bold', size: 12, color: COLORS.accent },
    caption: { font: 'regular', size: 8, color: COLORS.muted },
    body: { font: 'regular', size: 10, color: COLORS.text },
    strong: { font: 'bold', size: 10, color: COLORS.text },
    net: { font: 'bold', size: 13, color: COLORS.text },
};

const applyStyle = (pdf, styleName) => {
    const { font, size, color } = TEXT_STYLES[styleName];
    return pdf.font(font).fontSize(size).fillColor(color);
};

const toSingleLine = text => text.replace(/\s+/g, ' ');

const reserveHeight = (pdf, height) => {
    if (pdf.y + height > pdf.page.maxY()) {
        pdf.addPage();
    }
};

const drawRule = (pdf, color = COLORS.rule, width = 0.5) =>
    pdf
        .moveTo(MARGIN, pdf.y)
        .lineTo(MARGIN + CONTENT_WIDTH, pdf.y)
        .lineWidth(width)
        .stroke(color);

const drawRow = (pdf, styleName, label, amount = '') => {
    const height = applyStyle(pdf, styleName).heightOfString(label, { width: LABEL_WIDTH }) + 2 * ROW_PADDING;
    reserveHeight(pdf, height);
    const top = pdf.y;
    applyStyle(pdf, styleName)
        .text(label, MARGIN, top + ROW_PADDING, { width: LABEL_WIDTH })
        .text(amount, MARGIN + LABEL_WIDTH, top + ROW_PADDING, { width: AMOUNT_WIDTH, align: 'right' });
    pdf.y = top + height;
};

const drawFacts = (pdf, facts) => {
    const columnWidth = CONTENT_WIDTH / 2;
    for (const rowFacts of chunk(
        facts.filter(([, value]) => value),
        2,
    )) {
        const top = pdf.y;
        const bottoms = rowFacts.map(([label, value], columnIndex) => {
            const options = { width: columnWidth - 16 };
            applyStyle(pdf, 'caption').text(label, MARGIN + columnIndex * columnWidth, top, options);
            return applyStyle(pdf, 'strong').text(toSingleLine(value), options).y;
        });
        pdf.y = Math.max(...bottoms) + 10;
    }
};

const drawSection = (pdf, { texts, lines, total, formatAmount }) => {
    pdf.y += 14;
    // Keeps the heading on the same page as the first line.
    reserveHeight(pdf, 100);
    drawRow(pdf, 'title', texts.heading);
    for (const line of lines) {
        drawRule(pdf);
        drawRow(pdf, 'body', toSingleLine(line.label), formatAmount(line.amount));
    }
    drawRule(pdf, COLORS.muted);
    drawRow(pdf, 'strong', texts.total, formatAmount(total));
};

const drawFooters = (pdf, getTexts) => {
    const { count: pageCount } = pdf.bufferedPageRange();
    for (let index = 0; index < pageCount; index += 1) {
        pdf.switchToPage(index);
        const top = pdf.page.height - MARGIN;
        const [leftText, rightText] = getTexts({ page: index + 1, pageCount });
        // A fixed height stops pdfkit from starting a new page for text below the bottom margin.
        applyStyle(pdf, 'caption')
            .text(leftText, MARGIN, top, { width: CONTENT_WIDTH - 100, height: 24, ellipsis: true })
            .text(rightText, MARGIN, top, { width: CONTENT_WIDTH, height: 24, align: 'right' });
    }
};

/** Returns the document's `title` and its `content` as a readable stream. */
export const renderPayslipPdf = (payslip, org, language) => {
    const texts = PAYSLIP_TEXTS[language];
    const period = formatMonth(payslip.period, language);
    const orgName = toSingleLine(org.name);
    const title = `${texts.title} ${period} ${toSingleLine(payslip.memberName)}`;
    const formatAmount = amount => formatMoney(amount, payslip.currency, language);
    const formatInstant = instant =>
        instant && formatDate(getDateInZone(instant, org.timeZone), language, 'd MMMM yyyy');

    const pdf = new PDFDocument({
        size: 'A4',
        margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN },
        font: null,
        bufferPages: true,
        lang: language,
        info: { Title: title, Author: orgName, Creator: 'Rekan' },
    });
    Object.entries(FONTS).forEach(([name, font]) => pdf.registerFont(name, font));

    applyStyle(pdf, 'company').text(orgName).moveDown(0.2);
    applyStyle(pdf, 'title').text(`${texts.title} · ${period}`).moveDown(0.8);
    drawRule(pdf, COLORS.accent, 1.5).moveDown(1);
    drawFacts(pdf, [
        [texts.employee, payslip.memberName],
        [texts.employeeNo, payslip.employeeNo],
        [texts.position, payslip.position],
        [texts.department, payslip.department],
        [texts.period, period],
        [texts.issuedOn, formatInstant(payslip.publishedAt)],
        [texts.revisedOn, formatInstant(payslip.revisions.at(-1)?.revisedAt)],
    ]);

    for (const [kind, total] of Object.entries({
        earning: payslip.earnings,
        deduction: payslip.deductions,
    })) {
        const lines = payslip.lines.filter(line => line.kind === kind);
        drawSection(pdf, { texts: texts[kind], lines, total, formatAmount });
    }

    pdf.y += 18;
    reserveHeight(pdf, 90);
    drawRule(pdf, COLORS.text, 1);
    drawRow(pdf, 'net', texts.net, formatAmount(payslip.net));
    drawRule(pdf, COLORS.text, 1);
    applyStyle(pdf, 'caption')
        .text(interpolate(texts.issuer, { orgName }, language), MARGIN, pdf.y + 16)
        .text(interpolate(texts.reference, payslip, language));

    drawFooters(pdf, position => [title, interpolate(texts.pageNumber, position, language)]);
    pdf.end();
    return { title, content: pdf };
};
