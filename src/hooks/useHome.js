import { getDateInZone } from '@rekan/rules/timeZones';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { callServer } from '../services/http.service';
import { getHomeKey, HOME_PATH } from '../services/queryClient';
import { useSession } from '../store/sessionStore';

export const HomeContext = createContext(null);

export const useHomeQuery = () => {
    const session = useSession();
    return useQuery({
        queryKey: getHomeKey(session),
        queryFn: () => callServer('GET', HOME_PATH, { session }),
        enabled: Boolean(session),
    });
};

/** Returns the last reply of GET /home. Every signed-in screen has it, offline too. */
export const useHome = () => useContext(HomeContext);

export const useIsHrAdmin = () => useHome().member.role === 'hr_admin';

/** Returns today's date in the member's workplace. */
export const useToday = () => getDateInZone(new Date(), useHome().schedule.timeZone);

export const useHasApprovals = () => {
    const { member, isManager, isDeputy, pending } = useHome();
    return member.role !== 'employee' || isManager || isDeputy || pending.approvals > 0;
};
