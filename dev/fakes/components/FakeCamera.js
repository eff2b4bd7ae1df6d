import { useEffect, useImperativeHandle } from "react";

const FakeCamera = ({ ref, onReady }) => {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => "file:///cache/capture.jpg",
  }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return null;
};

export default FakeCamera;
