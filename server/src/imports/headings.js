import { toCellText, toKeywords } from '@rekan/rules/cells/text';

// The usual wordings of each field's heading, matched against its keywords without spaces.
const PERSON_HEADINGS = {
    employeeNo:
        /^((employee|emp|staff|personnel)(no|nr|num|number|id|code)|(no|nomor|nomer)?(nik|nip|nrp|npk)(karyawan|pegawai)?|niknip|(no|nomor|nomer|id|kode)(induk|(induk)?(karyawan|pegawai))|nopeg|id)$/,
    name: /^((full|employee|staff)?name|employee|nama(lengkap)?(karyawan|pegawai)?|karyawan|pegawai)$/,
    email: /^(alamat|work|company|office|employee)?(e?mail|surel)(address|kantor|kerja|karyawan|perusahaan)?$/,
    role: /^((user|app|access)?role|peran|(hak)?akses|access)$/,
    position: /^((job)?(position|title)|designation|(nama)?jabatan|posisi)$/,
    department: /^(departe?ment?|dept|division|divisi|bagian|unit(kerja)?)$/,
    grade: /^((job|pay)?(grade|level)|gol|golongan|pangkat)$/,
    manager:
        /^((nik|nip|email|id)?((line|direct|reporting)?(manager|supervisor)|manajer|atasan(langsung)?)(id|no|number|employeeno|email)?|reports?(ing)?to)$/,
    managerName: /^((line)?(manager|supervisor)s?name|nama(atasan(langsung)?|manajer))$/,
    workplace:
        /^(workplace|(work|office)?(location|site)|office|branch|(lokasi|tempat)kerja|lokasi|penempatan|kantor|(kantor)?cabang)$/,
    joinDate:
        /^((join|joining|hire|start)date|date(of)?(joining|joined|hired?)|joined|(tanggal|tgl)(masuk|mulai|bergabung|gabung|join)(kerja|bekerja)?|mulai(kerja|bekerja)|tmt)$/,
};

export const IDENTITY_FIELDS = ['employeeNo', 'email', 'name'];

const matchPersonField = text => {
    const compactText = toKeywords(text).replaceAll(' ', '');
    return Object.keys(PERSON_HEADINGS).find(field => PERSON_HEADINGS[field].test(compactText));
};

/** Returns the field of a person that `heading` names, also beside a hint or a translation: "Nama / Name". */
export const findPersonField = heading => {
    const text = toCellText(heading).replace('#', ' no');
    return matchPersonField(text) ?? matchPersonField(text.split(/[(/[]/)[0]);
};

/** Returns a function that tests whether keywords contain one of the "|"-separated `alternatives` as words. */
export const createWordMatcher = alternatives => {
    const pattern = new RegExp(`\\b(${alternatives})\\d*\\b`);
    return keywords => pattern.test(keywords);
};

/** Like toKeywords, and also splits "BasicSalary" into its words. */
export const toHeadingKeywords = heading => toKeywords(heading.replace(/([a-z]{2})([A-Z])/g, '$1 $2'));

const REFERENCE_HEADING_PATTERN =
    /^(no(?! pay| show)|nomor|nomer|kode|status|tanggal|tgl)\b|\b(no|number|id|code|status|date|rekening|rek|norek|npwp|ktp)$|^(index|periode?|month|bulan|year|tahun|bank|(bank )?account|phone|telepon|hp|notes?|keterangan|catatan)$/;

/** Whether `heading` names digits that are not a quantity, such as a row number or a bank account. */
export const isReferenceHeading = heading =>
    heading === '#' || REFERENCE_HEADING_PATTERN.test(toHeadingKeywords(heading));
