export {bankOfChinaTower} from '@veduta/painter/models/landmarks/hongKong/bankOfChinaTower';
export {tianTanBuddha} from '@veduta/painter/models/landmarks/hongKong/tianTanBuddha';
export {victoriaPeak} from '@veduta/painter/models/landmarks/hongKong/victoriaPeak';
