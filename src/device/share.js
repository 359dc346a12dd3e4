import Share from 'react-native-share';

export const shareFile = async ({ uri, name, mime }) => {
    await Share.open({ url: uri, type: mime, subject: name, failOnCancel: false });
};
