import { useImperativeHandle, useState } from "react";

const FRAME_PATHS = [
  "home-decor-3.jpg",
  "home-decor-2.jpg",
  "products/product-6-min.jpg",
  "home-decor-1.jpg",
  "products/product-3-min.jpg",
  "products/product-7-min.jpg",
];

const FRAME_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
};

/** Shows a stock photo of a room, and moves on to the next one after each capture. */
const Camera = ({ ref, onReady, onError }) => {
  const [captureCount, setCaptureCount] = useState(0);
  const frameUri = `/generated/camera/${FRAME_PATHS[captureCount % FRAME_PATHS.length]}`;

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      setCaptureCount((count) => count + 1);
      return frameUri;
    },
  }));

  return (
    <img
      alt=""
      src={frameUri}
      style={FRAME_STYLE}
      onLoad={onReady}
      onError={onError}
    />
  );
};

export default Camera;
