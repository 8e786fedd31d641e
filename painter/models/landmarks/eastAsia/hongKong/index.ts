export {bankOfChinaTower} from '@veduta/painter/models/landmarks/eastAsia/hongKong/bankOfChinaTower';
export {tianTanBuddha} from '@veduta/painter/models/landmarks/eastAsia/hongKong/tianTanBuddha';
export {victoriaPeak} from '@veduta/painter/models/landmarks/eastAsia/hongKong/victoriaPeak';
