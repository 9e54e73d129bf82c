import { macroblocksAcross, type VideoFormat } from './format';
import { NalWriter } from './nal-writer';
import { QUANTISER } from './residual';

const UNIT = { slice: 1, keySlice: 5, sequence: 7, picture: 8 };
/** profile_idc and the constraint flags. */
const CONSTRAINED_BASELINE = [66, 0xc0];
const FRAME_NUMBER_BITS = 8;
const BT_709 = 1;

/** Annex E. */
function writeUsability(out: NalWriter, fps: number): void {
  out.flag(true); // aspect_ratio_info_present_flag
  out.bits(1, 8); // square pixels
  out.flag(false); // overscan_info_present_flag
  out.flag(true); // video_signal_type_present_flag
  out.bits(5, 3); // video_format: unspecified
  out.flag(false); // video_full_range_flag
  out.flag(true); // colour_description_present_flag
  out.bits(BT_709, 8); // colour_primaries
  out.bits(BT_709, 8); // transfer_characteristics
  out.bits(BT_709, 8); // matrix_coefficients
  out.flag(true); // chroma_loc_info_present_flag
  out.unsigned(1); // chroma lies at the centre of its four pixels, in the top field
  out.unsigned(1); // and in the bottom field
  out.flag(true); // timing_info_present_flag
  for (const half of [0, 1, 0, 2 * fps]) out.bits(half, 16); // num_units_in_tick, time_scale
  out.flag(true); // fixed_frame_rate_flag
  out.bits(0, 3); // no HRD parameters or picture structure
  out.flag(true); // bitstream_restriction_flag
  out.flag(true); // motion_vectors_over_pic_boundaries_flag
  out.unsigned(0); // max_bytes_per_pic_denom: no limit
  out.unsigned(0); // max_bits_per_mb_denom: no limit
  out.unsigned(10); // log2_max_mv_length_horizontal
  out.unsigned(10); // log2_max_mv_length_vertical
  out.unsigned(0); // max_num_reorder_frames
  out.unsigned(1); // max_dec_frame_buffering
}

/** Clause 7.3.2.1. */
function sequenceParameters({ width, height, fps }: VideoFormat, level: number): Uint8Array {
  const out = new NalWriter(128);
  out.begin(UNIT.sequence);
  for (const byte of [...CONSTRAINED_BASELINE, level]) out.bits(byte, 8);
  out.unsigned(0); // seq_parameter_set_id
  out.unsigned(FRAME_NUMBER_BITS - 4);
  out.unsigned(2); // pic_order_cnt_type: frames are shown in the order they are stored
  out.unsigned(1); // max_num_ref_frames
  out.flag(false); // gaps_in_frame_num_value_allowed_flag
  out.unsigned(macroblocksAcross(width) - 1);
  out.unsigned(macroblocksAcross(height) - 1);
  out.flag(true); // frame_mbs_only_flag
  out.flag(true); // direct_8x8_inference_flag
  const crop = [0, -width & 15, 0, -height & 15]; // left, right, top, bottom
  const cropped = crop.some((pixels) => pixels > 0);
  out.flag(cropped);
  if (cropped) for (const pixels of crop) out.unsigned(pixels / 2);
  out.flag(true); // vui_parameters_present_flag
  writeUsability(out, fps);
  return out.finish(2);
}

/** Clause 7.3.2.2. */
function pictureParameters(): Uint8Array {
  const out = new NalWriter(32);
  out.begin(UNIT.picture);
  out.unsigned(0); // pic_parameter_set_id
  out.unsigned(0); // seq_parameter_set_id
  out.flag(false); // entropy_coding_mode_flag: CAVLC
  out.flag(false); // bottom_field_pic_order_in_frame_present_flag
  out.unsigned(0); // num_slice_groups_minus1
  out.unsigned(0); // num_ref_idx_l0_default_active_minus1
  out.unsigned(0); // num_ref_idx_l1_default_active_minus1
  out.bits(0, 3); // no weighted prediction
  out.signed(QUANTISER - 26);
  out.signed(0); // pic_init_qs_minus26
  out.signed(0); // chroma_qp_index_offset
  out.flag(true); // deblocking_filter_control_present_flag
  out.flag(false); // constrained_intra_pred_flag
  out.flag(false); // redundant_pic_cnt_present_flag
  return out.finish(2);
}

/** The contents of MP4's avcC box. Its length is the same for every level. */
export function decoderConfiguration(format: VideoFormat, level: number): Uint8Array {
  const version = 1;
  const fourByteLengths = 0xff;
  const oneSequenceSet = 0xe1;
  const onePictureSet = 1;
  return Uint8Array.of(
    version,
    ...CONSTRAINED_BASELINE,
    level,
    fourByteLengths,
    oneSequenceSet,
    ...sequenceParameters(format, level),
    onePictureSet,
    ...pictureParameters(),
  );
}

/** The codec's name as RFC 6381 spells it. */
export function codecName(level: number): string {
  return `avc1.${[...CONSTRAINED_BASELINE, level].map((byte) => byte.toString(16)).join('')}`;
}

/** Clause 7.3.3: starts the one slice of a frame. */
export function beginSlice(out: NalWriter, keyFrameNumber: number, framesSinceKey: number): void {
  const isKey = framesSinceKey === 0;
  out.begin(isKey ? UNIT.keySlice : UNIT.slice);
  out.unsigned(0); // first_mb_in_slice
  out.unsigned(isKey ? 7 : 5); // slice_type: I or P
  out.unsigned(0); // pic_parameter_set_id
  out.bits(framesSinceKey % (1 << FRAME_NUMBER_BITS), FRAME_NUMBER_BITS);
  if (isKey) out.unsigned(keyFrameNumber % 2); // idr_pic_id
  out.bits(0, isKey ? 2 : 3); // the default reference list and marking
  out.signed(0); // slice_qp_delta
  out.unsigned(1); // no deblocking: at this quantiser it would change little and cost much
}
