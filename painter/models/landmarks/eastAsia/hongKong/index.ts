export {bankOfChinaTower} from '@veduta/painter/models/landmarks/eastAsia/hongKong/bankOfChinaTower';
export {clockTower} from '@veduta/painter/models/landmarks/eastAsia/hongKong/clockTower';
export {conventionCenter} from '@veduta/painter/models/landmarks/eastAsia/hongKong/conventionCenter';
export {internationalFinanceCenter} from '@veduta/painter/models/landmarks/eastAsia/hongKong/internationalFinanceCenter';
export {tianTanBuddha} from '@veduta/painter/models/landmarks/eastAsia/hongKong/tianTanBuddha';
export {victoriaPeak} from '@veduta/painter/models/landmarks/eastAsia/hongKong/victoriaPeak';
