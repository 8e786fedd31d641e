import {bangkok} from '@veduta/atlas/cities/bangkok';
import {beijing} from '@veduta/atlas/cities/beijing';
import {hongKong} from '@veduta/atlas/cities/hongKong';
import {jakarta} from '@veduta/atlas/cities/jakarta';
import {kualaLumpur} from '@veduta/atlas/cities/kualaLumpur';
import {kyoto} from '@veduta/atlas/cities/kyoto';
import {osaka} from '@veduta/atlas/cities/osaka';
import {seoul} from '@veduta/atlas/cities/seoul';
import {shanghai} from '@veduta/atlas/cities/shanghai';
import {singapore} from '@veduta/atlas/cities/singapore';
import {taipei} from '@veduta/atlas/cities/taipei';
import {tokyo} from '@veduta/atlas/cities/tokyo';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const ASIAN_CITIES: ListedCity[] = [bangkok, beijing, hongKong, jakarta, kualaLumpur, kyoto, osaka, seoul, shanghai, singapore, taipei, tokyo];
