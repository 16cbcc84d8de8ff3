//! Decoding and re-encoding of pictures. Call these functions on the media pool.

use std::io::Cursor;

use bytes::Bytes;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageReader, Rgba, RgbaImage,
    codecs::jpeg::JpegEncoder, imageops::overlay, metadata::Orientation,
};

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_IMAGE_SIZE: usize = 5 * 1024 * 1024;
/// A 24-megapixel phone photo passes. The limit bounds the memory of decoding.
const MAX_PIXEL_COUNT: u64 = 25_000_000;
const MAX_INPUT_DIMENSION: u32 = 16_384;
const MAX_STORED_DIMENSION: u32 = 2048;
const MAX_THUMBNAIL_DIMENSION: u32 = 640;
const MIN_DIMENSION: u32 = 64;
const JPEG_QUALITY: u8 = 82;

pub struct EncodedImage {
    pub content: Bytes,
    pub width: u32,
    pub height: u32,
}

/// Upright JPEG files without metadata.
pub struct ImageVariants {
    pub full_size: EncodedImage,
    pub thumbnail: EncodedImage,
    /// Present when `full_size` exceeds the carrier's limit.
    pub carrier_copy: Option<EncodedImage>,
}

pub fn build_image_variants(content: &[u8], max_carrier_size: usize) -> ApiResult<ImageVariants> {
    let image = decode_image(content)?;
    let full_size = encode_within(image.clone(), MAX_IMAGE_SIZE)?;
    let thumbnail = encode_jpeg(&shrink_to_fit(image.clone(), MAX_THUMBNAIL_DIMENSION))?;
    let carrier_copy = (full_size.content.len() > max_carrier_size)
        .then(|| {
            encode_within(
                shrink_for_size(image, &full_size, max_carrier_size),
                max_carrier_size,
            )
        })
        .transpose()?;
    Ok(ImageVariants {
        full_size,
        thumbnail,
        carrier_copy,
    })
}

/// Returns a JPEG copy of `content` with at most `max_size` bytes.
pub fn reduce_image(content: &[u8], max_size: usize) -> ApiResult<Bytes> {
    Ok(encode_within(decode_image(content)?, max_size)?.content)
}

/// Returns the upright, opaque pixels, at no more than the stored dimensions.
fn decode_image(content: &[u8]) -> ApiResult<DynamicImage> {
    let mut decoder = ImageReader::new(Cursor::new(content))
        .with_guessed_format()
        .map_err(anyhow::Error::new)?
        .into_decoder()
        .map_err(convert_decoding_error)?;
    check_dimensions(decoder.dimensions())?;
    if is_truncated_jpeg(content) {
        return Err(ApiError::new(
            ErrorCode::InvalidImage,
            "JPEG file has no end marker",
        ));
    }
    let orientation = decoder.orientation().unwrap_or(Orientation::NoTransforms);
    let image = DynamicImage::from_decoder(decoder).map_err(convert_decoding_error)?;
    let mut image = shrink_to_fit(image, MAX_STORED_DIMENSION);
    image.apply_orientation(orientation);
    Ok(remove_transparency(image))
}

fn check_dimensions((width, height): (u32, u32)) -> ApiResult<()> {
    if width == 0 || height == 0 {
        return Err(ApiError::new(
            ErrorCode::InvalidImage,
            format!("image has {width}x{height} pixels"),
        ));
    }
    if width.max(height) > MAX_INPUT_DIMENSION
        || u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT
    {
        return Err(ApiError::new(
            ErrorCode::ImageDimensionsTooLarge,
            format!(
                "image has {width}x{height} pixels; the maximum is {MAX_PIXEL_COUNT} in total and {MAX_INPUT_DIMENSION} per side"
            ),
        ));
    }
    Ok(())
}

/// The decoder accepts such a file and fills the missing rows with gray.
fn is_truncated_jpeg(content: &[u8]) -> bool {
    const START_OF_IMAGE: [u8; 2] = [0xff, 0xd8];
    const END_OF_IMAGE: [u8; 2] = [0xff, 0xd9];
    let Some(mut remainder) = content.strip_prefix(&START_OF_IMAGE) else {
        return false;
    };
    // An application segment can hold a thumbnail with its own end marker.
    while let [0xff, 0xe0..=0xef, high_byte, low_byte, ..] = *remainder {
        let segment_length = 2 + usize::from(u16::from_be_bytes([high_byte, low_byte]));
        remainder = remainder.get(segment_length..).unwrap_or_default();
    }
    !remainder.windows(2).any(|marker| marker == END_OF_IMAGE)
}

fn convert_decoding_error(error: ImageError) -> ApiError {
    let code = match error {
        ImageError::Limits(_) => ErrorCode::ImageDimensionsTooLarge,
        _ => ErrorCode::InvalidImage,
    };
    ApiError::new(
        code,
        format!("cannot decode file as JPEG, PNG, WebP or GIF: {error}"),
    )
}

/// JPEG has no alpha channel, and dropping it would turn a logo's background black.
fn remove_transparency(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image.into_rgb8().into();
    }
    let mut background = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    overlay(&mut background, &image.into_rgba8(), 0, 0);
    DynamicImage::from(background).into_rgb8().into()
}

fn shrink_to_fit(image: DynamicImage, max_dimension: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_dimension {
        return image;
    }
    image.thumbnail(max_dimension, max_dimension)
}

/// Estimates the dimensions for `max_size` bytes: a JPEG's size is about proportional to its area.
fn shrink_for_size(image: DynamicImage, encoded: &EncodedImage, max_size: usize) -> DynamicImage {
    let scale = 0.9 * (max_size as f64 / encoded.content.len() as f64).sqrt();
    let dimension = f64::from(encoded.width.max(encoded.height)) * scale;
    shrink_to_fit(image, (dimension as u32).max(MIN_DIMENSION))
}

fn encode_within(mut image: DynamicImage, max_size: usize) -> ApiResult<EncodedImage> {
    loop {
        let encoded = encode_jpeg(&image)?;
        if encoded.content.len() <= max_size || encoded.width.max(encoded.height) <= MIN_DIMENSION {
            return Ok(encoded);
        }
        image = shrink_for_size(image, &encoded, max_size);
    }
}

fn encode_jpeg(image: &DynamicImage) -> ApiResult<EncodedImage> {
    let mut content = Vec::new();
    image
        .write_with_encoder(JpegEncoder::new_with_quality(&mut content, JPEG_QUALITY))
        .map_err(anyhow::Error::new)?;
    Ok(EncodedImage {
        content: content.into(),
        width: image.width(),
        height: image.height(),
    })
}
