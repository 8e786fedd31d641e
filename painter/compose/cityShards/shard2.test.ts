import {testCityShard} from '@veduta/painter/compose/testing/cityShard';

testCityShard(2);
