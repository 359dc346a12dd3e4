const describeApprover = ({ kind, value, memberName }, t) => {
    if (kind === 'role') {
        return t(`approvals.anyOfRole.${value}`);
    }
    return kind === 'manager' ? t('people.manager') : memberName;
};

/** Returns an approval chain's `steps` as one line. */
export const describeChain = (steps, { t, formatNumber }) =>
    steps
        .map(step =>
            step.above === undefined
                ? describeApprover(step, t)
                : t('chains.stepAbove', {
                      approver: describeApprover(step, t),
                      threshold: formatNumber(step.above),
                  }),
        )
        .join(' → ');
